import { parseDecimal } from './numbers';

/** A currency symbol or a code of up to three letters, before or after the amount. */
const CURRENCY_AFFIX = /^(?:[^\d\s.,()−-]{2,3}\.|[^\d\s.,()−-]{1,3})|[^\d\s.,()−-]{1,3}\.?$/g;
const ZERO_DECIMAL_CURRENCY = /[₩원¥円₫đ]|krw|jpy|vnd|idr|rp/i;
const GROUPED_AMOUNT = /^(\d{1,3}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses an amount as people write it: "28", "$28.00", "28,50 €", "1.234,50", "₩25,000". */
export function parseCost(text: string): { cost: number } | { error: string } {
  const normalized = text.normalize('NFKC').trim();
  if (/^\D*[-−(]\D*\d/.test(normalized)) return { error: 'A cost cannot be negative' };
  if (/\d\s*k$/i.test(normalized)) return { error: 'Write the cost in full, such as 25000' };

  const amount = normalized.replace(CURRENCY_AFFIX, '').trim();
  if (AMBIGUOUS_AMOUNT.test(amount) && !ZERO_DECIMAL_CURRENCY.test(normalized)) {
    const thousands = amount.replace(/\D/, '');
    return { error: `Is ${amount} ${thousands} or ${parseDecimal(amount)}? Write it that way` };
  }

  const [, groupedInteger, , fraction = '0'] = GROUPED_AMOUNT.exec(amount) ?? [];
  const cost = parseDecimal(
    groupedInteger ? `${groupedInteger.replace(/\D/g, '')}.${fraction}` : amount,
  );
  return Number.isFinite(cost) ? { cost } : { error: 'Enter the cost as a number' };
}

/** Formats in the phone's locale. Without a `currencyCode`, the result has no symbol. */
export function formatCost(cost: number, currencyCode: string | null): string {
  return cost.toLocaleString(
    undefined,
    currencyCode ? { style: 'currency', currency: currencyCode } : { maximumFractionDigits: 2 },
  );
}
