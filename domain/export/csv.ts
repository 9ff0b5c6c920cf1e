import Papa from 'papaparse';

import { getDecimalSeparator } from '../format/number-formatter';

export type CsvCell = string | number | null;

export interface CsvTable {
  header: string[];
  rows: CsvCell[][];
}

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/**
 * Formats `table` as a spreadsheet in the region of `languageTag` expects it: where the decimal
 * separator is a comma, numbers use it and semicolons separate the fields.
 */
export function formatCsv({ header, rows }: CsvTable, languageTag: string): string {
  const usesDecimalComma = getDecimalSeparator(languageTag) === ',';
  const formatCell = (cell: CsvCell): CsvCell =>
    usesDecimalComma && typeof cell === 'number' ? String(cell).replace('.', ',') : cell;
  const text = Papa.unparse([header, ...rows.map((row) => row.map(formatCell))], {
    delimiter: usesDecimalComma ? ';' : ',',
    escapeFormulae: FORMULA_PREFIX,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
