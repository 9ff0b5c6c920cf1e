import { useProfile } from '@/contexts/profile-context';
import { useServices } from '@/contexts/runtime-context';
import { createFormatter, type Formatter } from '@/domain/format/formatter';
import type { LocaleSettings, UnitSystem } from '@/domain/locale';
import { memoizeByKey } from '@/domain/memoize';

/** Intl instances are slow to construct, so all components share one formatter. */
const getFormatterByUnits = memoizeByKey((locale: LocaleSettings) =>
  memoizeByKey((units: UnitSystem) => createFormatter(locale, units)),
);

/** Returns the formatter for the phone's locale and the profile's units. */
export function useFormatter(): Formatter {
  const { locale } = useServices();
  const { units } = useProfile();
  return getFormatterByUnits(locale)(units);
}
