import type { DateKey } from '../time';

export interface DatedWeight {
  date: DateKey;
  kg: number;
}

export interface WeightEntry extends DatedWeight {
  id: string;
  /** Calculated with the height that the profile had when the entry was saved. */
  bmi: number;
}
