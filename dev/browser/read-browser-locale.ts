import type { LocaleSettings } from '@/domain/locale';
import { readPhoneLocale } from '@/lib/device/phone-locale';

const US_SETTINGS = { defaultUnits: 'imperial', firstWeekday: 0, uses24HourClock: false } as const;

/** A browser reports only its language, so a US one gets the settings of a US phone. */
export function readBrowserLocale(): LocaleSettings {
  const locale = readPhoneLocale();
  return locale.languageTag.endsWith('-US') ? { ...locale, ...US_SETTINGS } : locale;
}
