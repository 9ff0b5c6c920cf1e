import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings, Weekday } from '@/domain/locale';

const MONDAY_FROM_ONE = 2;

export function readPhoneLocale(): LocaleSettings {
  const [{ languageTag, measurementSystem }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    defaultUnits: measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric',
    // expo-localization numbers weekdays from Sunday as 1.
    firstWeekday: ((firstWeekday ?? MONDAY_FROM_ONE) - 1) as Weekday,
    uses24HourClock: uses24hourClock ?? true,
  };
}
