import { isValid } from 'date-fns/isValid';

import { parseDateKey } from '../date-keys';
import { INPUT_LIMITS, type Limits } from '../input/limits';
import { type ColumnSpec, type ColumnType, isJsonObject } from './backup-format';

const TIMESTAMP_LIMITS: Limits = { min: Date.UTC(1900, 0, 1), max: Date.UTC(2200, 0, 1) };
const DEFAULT_LIMITS: Limits = { min: 0, max: Number.MAX_SAFE_INTEGER };
const STEP_LIMITS: Limits = { min: 0, max: 100_000_000 };

/** By column name. A column with the same name has the same meaning in every table. */
const NUMBER_LIMITS: Record<string, Limits> = {
  ...INPUT_LIMITS,
  kg: INPUT_LIMITS.weightKg,
  ml: INPUT_LIMITS.waterEntryMl,
  steps: STEP_LIMITS,
  sensorSteps: STEP_LIMITS,
  healthSteps: STEP_LIMITS,
  birthYear: { min: 1850, max: 2200 },
  latitude: { min: -90, max: 90 },
  longitude: { min: -180, max: 180 },
  level: { min: 1, max: 5 },
  dayNumber: { min: 1, max: 7 },
  weekday: { min: 0, max: 6 },
  intervalMin: { min: 60, max: 24 * 60 },
};

/** By column name. Every JSON column needs an entry. */
export const TEXT_RULES: Record<string, (text: string) => boolean> = {
  date: isDateKey,
  time: isClockTime,
  endTime: isClockTime,
  skippedSegmentIds: (text) => isJsonArrayOf(text, (id) => typeof id === 'string'),
  thumbnailRoute: (text) => isJsonArrayOf(text, (section) => isArrayOf(section, isCoordinate)),
};

const TYPE_CHECKS: Record<ColumnType, (value: unknown) => boolean> = {
  integer: Number.isInteger,
  real: Number.isFinite,
  boolean: (value) => value === 0 || value === 1,
  text: (value) => typeof value === 'string',
  json: (value) => typeof value === 'string',
};

type ValueCheck = (value: unknown) => 'wrong-type' | 'impossible-value' | null;

export function isTimestampColumn(columnName: string): boolean {
  return columnName.endsWith('Ms');
}

export function getNumberLimits(columnName: string): Limits {
  return (
    NUMBER_LIMITS[columnName] ?? (isTimestampColumn(columnName) ? TIMESTAMP_LIMITS : DEFAULT_LIMITS)
  );
}

/** Returns a function that gives the problem of a value in `column`, or null when it is valid. */
export function createValueCheck(column: ColumnSpec): ValueCheck {
  const hasType = TYPE_CHECKS[column.type];
  const limits = getNumberLimits(column.name);
  const textRule = TEXT_RULES[column.name];

  function isPossible(value: unknown): boolean {
    if (typeof value === 'number') return isWithin(value, limits);
    return column.enumValues?.includes(String(value)) ?? textRule?.(String(value)) ?? true;
  }

  return (value) => {
    if (value === null && column.isNullable) return null;
    if (!hasType(value)) return 'wrong-type';
    return isPossible(value) ? null : 'impossible-value';
  };
}

function isDateKey(text: string): boolean {
  return /^(19|2[01])\d\d-\d\d-\d\d$/.test(text) && isValid(parseDateKey(text));
}

function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

function isJsonArrayOf(text: string, isItem: (item: unknown) => boolean): boolean {
  try {
    return isArrayOf(JSON.parse(text), isItem);
  } catch {
    return false;
  }
}

function isArrayOf(value: unknown, isItem: (item: unknown) => boolean): boolean {
  return Array.isArray(value) && value.every(isItem);
}

function isCoordinate(value: unknown): boolean {
  return (
    isJsonObject(value) &&
    isWithin(value.latitude, getNumberLimits('latitude')) &&
    isWithin(value.longitude, getNumberLimits('longitude'))
  );
}

function isWithin(value: unknown, { min, max }: Limits): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}
