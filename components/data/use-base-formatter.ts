import { useMemo } from 'react';

import { useServices } from '@/contexts/runtime-context';
import type { DateFormatter } from '@/domain/format/date-formatter';
import { createFormatter } from '@/domain/format/formatter';
import type { NumberFormatter } from '@/domain/format/number-formatter';

/** Formats dates and plain numbers. Unlike `useFormatter`, it works before a profile exists. */
export function useBaseFormatter(): DateFormatter & NumberFormatter {
  const { locale } = useServices();
  return useMemo(() => createFormatter(locale, locale.defaultUnits), [locale]);
}
