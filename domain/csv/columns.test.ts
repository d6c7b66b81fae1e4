import { mapColumns } from './columns';

test.each([
  [' RACQUET\u00A0name ', 'racketName'],
  ['Date of stringing', 'stringingDate'],
  ['Played on', 'matchDate'],
  ['stringType', 'stringType'],
  ['Notes:', 'note'],
  ['Tension (mains)', 'tension'],
  ['Tension M/C', 'tension'],
  ['Crosses_tension', 'crossTension'],
  ['Gauge (mm)', 'gauge'],
  ['Price (CHF)', 'cost'],
  ['Strung by', 'stringer'],
])('"%s" maps to %s', (header, field) => {
  expect(mapColumns(['Weather', header], [])[field]).toMatchObject({ index: 1 });
});

test.each([
  ['Tension (kg)', 'kg'],
  ['Tension in pounds', 'lbs'],
  ['TensionLbs', 'lbs'],
  ['Tension\n[KG]', 'kg'],
  ['lbs', 'lbs'],
  ['Tension (lbs/kg)', undefined],
  ['Tension', undefined],
])('the unit of %j is %s', (header, unit) => {
  expect(mapColumns([header], []).tension).toMatchObject({ unit });
});

test('the more specific of two synonyms wins', () => {
  expect(mapColumns(['Type', 'String type'], []).stringType).toMatchObject({ index: 1 });
});

test('Mains and Crosses are string names or tensions according to their cells', () => {
  const rows = [{ cells: ['4G', 'NXT', '52', '22,5 kg'] }];
  expect(mapColumns(['Mains', 'Crosses', 'Mains', 'Crosses'], rows)).toMatchObject({
    stringName: { index: 0 },
    crossStringName: { index: 1 },
    tension: { index: 2 },
    crossTension: { index: 3 },
  });
});

test('a tension given in both units uses the first column', () => {
  const { tension } = mapColumns(['Tension kg', 'Tension lbs'], []);
  expect(tension).toMatchObject({ index: 0, unit: 'kg' });
});

test('two columns with the same header are rejected', () => {
  expect(() => mapColumns(['Tension', 'tension'], [])).toThrow('"Tension" and "tension"');
});
