import { Fraction } from 'fraction.js';
import { UNITS } from './words';

/** A stored figure, or the exact result of a sum. */
export type Quantity = number | Fraction;

/** Goes through the decimal text, because 0.1 as a binary number is not one tenth. */
export function exact(value: Quantity): Fraction {
  if (typeof value !== 'number') return value;
  return new Fraction(Number.isInteger(value) ? value : String(value));
}

function groupIndian(digits: string): string {
  return digits.replace(/(\d)(?=(?:\d\d)*\d{3}$)/g, '$1,');
}

/** Rounds half away from zero, and never writes a minus before zero. */
function fixed(value: Fraction, places: number, symbol = ''): string {
  const scaled = value
    .abs()
    .mul(10 ** places)
    .round();
  const digits = String(scaled.n).padStart(places + 1, '0');
  const point = digits.length - places;
  const sign = value.lt(0) && scaled.gt(0) ? '-' : '';
  return sign + symbol + groupIndian(digits.slice(0, point)) + (places > 0 ? `.${digits.slice(point)}` : '');
}

export function formatNumber(value: Quantity, maxPlaces = 4): string {
  return fixed(exact(value), maxPlaces).replace(/\.0+$|(\.\d*[1-9])0+$/, '$1');
}

/** One decimal place, or as many as it takes for a thin margin not to read as zero. */
export function formatPercent(value: Quantity): string {
  if (typeof value === 'number') return `${formatNumber(value)}%`;
  const places = [1, 2, 4, 6].find((count) => formatNumber(value, count) !== '0') ?? 1;
  return `${formatNumber(value, places)}%`;
}

/** Every digit, with paise only when there are some: ₹2,50,00,001 or ₹296.61. */
export function formatRupees(paise: Quantity): string {
  return fixed(exact(paise).div(100), 2, '₹').replace(/\.00$/, '');
}

/** For yearly sums, where paise are noise unless they are all there is. */
export function formatWholeRupees(paise: Quantity): string {
  return exact(paise).abs().lt(100) ? formatRupees(paise) : fixed(exact(paise).div(100), 0, '₹');
}

export interface ShortAmount {
  count: number;
  unit: 'lakh' | 'crore';
  isExact: boolean;
}

/** Lakhs or crores to two places, cut and not rounded so that 99,99,600 is never "100 L". Null below a lakh. */
export function shortAmount(paise: Quantity): ShortAmount | null {
  const rupees = exact(paise).div(100);
  if (rupees.lt(UNITS.lakh)) return null;
  const unit = rupees.lt(UNITS.crore) ? 'lakh' : 'crore';
  const whole = rupees.div(UNITS[unit]);
  const hundredths = whole.mul(100).floor();
  return { count: hundredths.valueOf() / 100, unit, isExact: hundredths.div(100).equals(whole) };
}
