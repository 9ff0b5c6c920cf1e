import { toClockTime } from '../clock-time';
import { toDateKey } from '../date-keys';
import type { UnitSystem } from '../locale';
import type { Metric } from '../metrics';
import type { DateKey } from '../time';
import { toDisplayValue } from '../units/conversions';
import { getDisplayUnit } from '../units/display-units';
import { roundToDigits } from '../units/rounding';
import type { CsvCell, CsvTable } from './csv';

export const EXPORT_KINDS = ['days', 'walks', 'water', 'weight'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

interface ExportColumn<Row> {
  getTitle(units: UnitSystem): string;
  getCell(row: Row, units: UnitSystem): CsvCell;
}

interface Totals {
  steps: number;
  distanceM: number;
  kcal: number;
}

export interface ExportedDay extends Totals {
  date: DateKey;
  stepGoal: number;
  activeMin: number;
}

export interface ExportedWalk extends Totals {
  startedAtMs: number;
  type: string;
  durationSec: number;
  planTheme: string | null;
}

export interface ExportedWater {
  date: DateKey;
  atMs: number;
  ml: number;
}

export interface ExportedWeight {
  date: DateKey;
  kg: number;
  bmi: number;
}

const TOTALS_COLUMNS: ExportColumn<Totals>[] = [
  defineColumn('Steps', (row) => row.steps),
  defineUnitColumn('Distance', 'distance', (row) => row.distanceM),
  defineUnitColumn('Calories', 'calories', (row) => row.kcal),
];

export const DAY_COLUMNS: ExportColumn<ExportedDay>[] = [
  defineColumn('Date', (day) => day.date),
  ...TOTALS_COLUMNS,
  defineUnitColumn('Active time', 'activeMinutes', (day) => day.activeMin),
  defineColumn('Step goal', (day) => day.stepGoal),
];

export const WALK_COLUMNS: ExportColumn<ExportedWalk>[] = [
  defineColumn('Date', (walk) => toDateKey(walk.startedAtMs)),
  defineColumn('Start time', (walk) => toClockTime(walk.startedAtMs)),
  defineColumn('Type', (walk) => walk.type),
  defineColumn('Duration (min)', (walk) => roundToDigits(walk.durationSec / 60, 2)),
  ...TOTALS_COLUMNS,
  defineColumn('Plan session', (walk) => walk.planTheme),
];

export const WATER_COLUMNS: ExportColumn<ExportedWater>[] = [
  defineColumn('Date', (entry) => entry.date),
  defineColumn('Time', (entry) => toClockTime(entry.atMs)),
  defineUnitColumn('Amount', 'water', (entry) => entry.ml),
];

export const WEIGHT_COLUMNS: ExportColumn<ExportedWeight>[] = [
  defineColumn('Date', (entry) => entry.date),
  defineUnitColumn('Weight', 'weight', (entry) => entry.kg),
  defineColumn('BMI', (entry) => entry.bmi),
];

export function buildExportTable<Row>(
  columns: ExportColumn<Row>[],
  rows: Row[],
  units: UnitSystem,
): CsvTable {
  return {
    header: columns.map((column) => column.getTitle(units)),
    rows: rows.map((row) => columns.map((column) => column.getCell(row, units))),
  };
}

function defineColumn<Row>(title: string, getCell: (row: Row) => CsvCell): ExportColumn<Row> {
  return { getTitle: () => title, getCell };
}

/** Defines a column whose values are converted to the display unit that its title names. */
function defineUnitColumn<Row>(
  title: string,
  metric: Metric,
  getStoredValue: (row: Row) => number,
): ExportColumn<Row> {
  return {
    getTitle: (units) => `${title} (${getDisplayUnit(metric, units).label})`,
    getCell: (row, units) => toDisplayValue(metric, getStoredValue(row), units),
  };
}
