import type { DateKey } from '../time';

export interface WaterEntry {
  id: string;
  atMs: number;
  date: DateKey;
  ml: number;
}
