export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** A day of the week as `Date.getDay` numbers it: 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** The phone's regional preferences. */
export interface LocaleSettings {
  /** A BCP 47 tag such as "en-GB". */
  languageTag: string;
  defaultUnits: UnitSystem;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}
