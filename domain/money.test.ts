import { formatCost, parseCost } from './money';

test.each([
  ['28', 28],
  ['0', 0],
  ['$28.00', 28],
  ['$.50', 0.5],
  [' 28,50 € ', 28.5],
  ['EUR 22', 22],
  ['Rs. 450', 450],
  ['250 kr.', 250],
  ['1,234.50', 1234.5],
  ['1.234,50', 1234.5],
  ['25 000', 25000],
  ['₩25,000', 25000],
  ['Rp 150.000', 150000],
])('"%s" is a cost of %d', (text, cost) => {
  expect(parseCost(text)).toEqual({ cost });
});

test.each(['-5', '-$5', '$-5', '(5.00)', '−5'])('"%s" is rejected as negative', (text) => {
  expect(parseCost(text)).toEqual({ error: 'A cost cannot be negative' });
});

test.each(['free', '2 8', '1.2.3', '20-25', '#N/A'])('"%s" is rejected as non-numeric', (text) => {
  expect(parseCost(text)).toEqual({ error: 'Enter the cost as a number' });
});

test('"25k" is not read as 25', () => {
  expect(parseCost('25k')).toHaveProperty('error');
});

test('an ambiguous separator yields an error with both interpretations', () => {
  expect(parseCost('1.250')).toEqual({ error: 'Is 1.250 1250 or 1.25? Write it that way' });
});

test('a cost is formatted in the given currency', () => {
  expect(formatCost(1.5, 'EUR')).toMatch(/€1\.50|1,50\s€/);
});
