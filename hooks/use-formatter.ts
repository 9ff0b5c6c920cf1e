import { useMemo } from 'react';

import { useProfile } from '@/contexts/profile-context';
import { useServices } from '@/contexts/runtime-context';
import { createFormatter, type Formatter } from '@/domain/format/formatter';

/** Returns the formatter for the phone's locale and the profile's units. */
export function useFormatter(): Formatter {
  const { locale } = useServices();
  const { units } = useProfile();
  return useMemo(() => createFormatter(locale, units), [locale, units]);
}
