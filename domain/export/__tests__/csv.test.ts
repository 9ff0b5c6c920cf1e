import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsv } from '../csv';

const TABLE = { header: ['Date', 'Weight (kg)'], rows: [['2027-01-10', 1093.5]] };

function parseFirstCell(text) {
  const csv = formatCsv({ header: ['Theme', 'Steps'], rows: [[text, 1]] }, 'en-GB');
  return Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[1][0];
}

test('a file has a byte order mark, CRLF line endings and ungrouped numbers', () => {
  expect(formatCsv(TABLE, 'en-US')).toBe('\uFEFFDate,Weight (kg)\r\n2027-01-10,1093.5\r\n');
});

test('a region with a decimal comma gets semicolons', () => {
  expect(formatCsv(TABLE, 'de-DE')).toBe('\uFEFFDate;Weight (kg)\r\n2027-01-10;1093,5\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])('%j is escaped as text', (text) => {
  expect(parseFirstCell(text)).toBe(`'${text}`);
});

test('any other text reads back unchanged', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'ab ,;"\r\né🚶') });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(parseFirstCell(`A${text}`)).toBe(`A${text}`);
    }),
  );
});
