import { useMemo } from 'react';

import { useServices } from '@/contexts/runtime-context';
import { createInputRules, type InputRules } from '@/domain/input/input-rules';
import type { UnitSystem } from '@/domain/locale';

export function useInputRules(units: UnitSystem): InputRules {
  const { locale } = useServices();
  return useMemo(() => createInputRules(locale, units), [locale, units]);
}
