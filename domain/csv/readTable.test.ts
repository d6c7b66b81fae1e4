import { readTable } from './readTable';

function readLineNumbers(text) {
  return readTable(text).rows.map((row) => row.lineNumber);
}

test.each([',', ';', '\t', '|'])('the delimiter %j is detected', (delimiter) => {
  const { rows } = readTable(`Date${delimiter}Tension\n2026-09-25${delimiter}52`);
  expect(rows).toMatchObject([{ cells: ['2026-09-25', '52'] }]);
});

test.each([
  ['a byte order mark', '\uFEFF'],
  ['a sep= line', 'sep=;\n'],
  ['a title with commas', 'Strings, grips, shoes\n\n'],
  ['a row of labels and values', 'Racket:;Aero;Date:;2026-10-01\n'],
])('%s above the header is skipped', (_name, prefix) => {
  const { rows } = readTable(`${prefix}Date;Tension\n2026-09-25;23,5`);
  expect(rows).toMatchObject([{ cells: ['2026-09-25', '23,5'] }]);
});

test.each([
  ['\n', '\n'],
  ['\r\n', '\r\n'],
  ['\r', '\r'],
  ['\r\n', '\n'],
  ['\n', '\r\n'],
])('a file can end its lines with %j and then %j', (first, second) => {
  expect(readLineNumbers(`Date,Tension${first}a,"1"${second}b,"2"${second}`)).toEqual([2, 3]);
});

test('empty rows are omitted but counted in line numbers', () => {
  expect(readLineNumbers('\nDate,Tension\n\n , \n-,-\na,1\n,\n')).toEqual([6]);
});

test('line breaks inside a cell are counted in line numbers', () => {
  expect(readLineNumbers('Date,Tension,Note\r\na,1,"x\ny\r\nz"\r\nb,2,')).toEqual([2, 5]);
});

test('50,000 rows are accepted', () => {
  expect(readTable(`Date,Tension\n${'a,1\n'.repeat(50_000)},\n`).rows).toHaveLength(50_000);
});

test('50,001 rows are rejected', () => {
  expect(() => readTable(`Date,Tension\n${'a,1\n'.repeat(50_001)}`)).toThrow('50,000 rows');
});
