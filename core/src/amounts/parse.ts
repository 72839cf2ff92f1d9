import { Fraction } from 'fraction.js';
import { CLOSING_WORDS, comparable, PERCENT_WORDS, RANGE_WORDS, RUPEE_WORDS, unitOf, UNITS } from './words';

export const MAX_PAISE = 10_000 * UNITS.crore * 100;
export const MAX_TYPED_LENGTH = 80;

export type NumberProblem =
  | 'empty'
  | 'negative'
  | 'noNumber'
  | 'grouping'
  | 'range'
  | 'unknownWord'
  | 'missingUnit'
  | 'unitOrder'
  | 'decimals'
  | 'tooLarge'
  | 'tooLong';

interface Refusal {
  ok: false;
  reason: NumberProblem;
}
type NumberReading = { ok: true; value: Fraction } | Refusal;
type AmountReading = { ok: true; paise: number } | Refusal;

interface Term {
  count: Fraction;
  size: number;
}

// A word swallows its own full stop, so "Rs.50" is fifty rupees while "₹.5 cr" is half a crore.
const TOKEN = /\.?\d(?:[\d.,]|\s+(?=[\d,]))*|[a-z₨\u0900-\u0d7f]+(?:\s*\(s\))?\.?|\/\s*[-=]|\S/g;
const NUMERAL = /^\.?\d/;
const UNGROUPED = /^\d*$/;
const WESTERN = /^[1-9]\d{0,2}(?:,\d{3})+$/;
// Crores are often written as a block of their own: 125,00,00,000 or 1,250,00,00,000.
const INDIAN = /^[1-9]\d{0,2}(?:,\d\d)*,\d{3}(?:,\d\d,\d\d,\d{3})?$/;

// "2 cr 50" may mean 50 lakh. A remainder counts as rupees only when it is too big to be such shorthand.
const SMALLEST_REMAINDER = 100;

function refuse(reason: NumberProblem): Refusal {
  return { ok: false, reason };
}

function tokenise(text: string): string[] {
  return (comparable(text).match(TOKEN) ?? []).map((token) =>
    NUMERAL.test(token) ? token : token.replace(/\s|\(s\)/g, '').replace(/(.)\.$/, '$1'),
  );
}

function readNumeral(token: string): Fraction | null {
  const [whole = '', decimals = '', ...extra] = token.replace(/\s*,\s*|\s+/g, ',').split('.');
  const wellGrouped = [UNGROUPED, WESTERN, INDIAN].some((pattern) => pattern.test(whole));
  if (!wellGrouped || extra.length > 0 || !UNGROUPED.test(decimals)) return null;
  return new Fraction(BigInt(whole.replace(/,/g, '') + decimals), BigInt('1' + '0'.repeat(decimals.length)));
}

function readTerms(tokens: string[]): Term[] | NumberProblem {
  const terms: Term[] = [];
  for (const [index, token] of tokens.entries()) {
    const last = terms[terms.length - 1];
    const unit = unitOf(token);
    if (NUMERAL.test(token)) {
      const count = readNumeral(token);
      if (!count) return 'grouping';
      terms.push({ count, size: 1 });
    } else if (unit) {
      if (last?.size !== 1) return 'unitOrder';
      last.size = UNITS[unit];
    } else {
      const betweenNumbers = last && tokens.slice(index).some((later) => NUMERAL.test(later));
      const joinsTerms = betweenNumbers && last.size > 1 && (token === 'and' || token === ',');
      if (!joinsTerms) return betweenNumbers && RANGE_WORDS.has(token) ? 'range' : 'unknownWord';
    }
  }
  return terms;
}

function addTerms(terms: Term[]): NumberReading {
  let total = new Fraction(0);
  for (const [index, { count, size }] of terms.entries()) {
    const value = count.mul(size);
    const previous = terms[index - 1];
    if (previous) {
      if (size >= previous.size || value.gte(previous.size) || !previous.count.divisible(1)) {
        return refuse('unitOrder');
      }
      if (size === 1 && value.lt(SMALLEST_REMAINDER)) return refuse('missingUnit');
    }
    total = total.add(value);
  }
  return { ok: true, value: total };
}

/** Reads the whole text as one number. `isLabel` picks the words that may stand on either side of it. */
function readNumber(text: string, isLabel: (token: string) => boolean): NumberReading {
  if (text.trim().length > MAX_TYPED_LENGTH) return refuse('tooLong');
  const tokens = tokenise(text.trim());
  if (tokens.length === 0) return refuse('empty');

  const firstNumeral = tokens.findIndex((token) => NUMERAL.test(token));
  const lead = firstNumeral < 0 ? tokens : tokens.slice(0, firstNumeral);
  if (lead.some((token) => token.endsWith('-') || token === '(')) return refuse('negative');
  if (firstNumeral < 0) return refuse('noNumber');

  const labels = tokens.map(isLabel);
  const terms = readTerms(tokens.slice(labels.indexOf(false), labels.lastIndexOf(false) + 1));
  return typeof terms === 'string' ? refuse(terms) : addTerms(terms);
}

/** "50.000" rupees or units is more likely a slip for 50,000 than a way to write fifty. */
export function mayHavePointForComma(text: string): boolean {
  const tokens = tokenise(text.trim());
  return tokens.some((token, index) => /\.\d{3}/.test(token) && !unitOf(tokens[index + 1] ?? ''));
}

/** Reads rupees as people type them, in any of the six languages, or says why it cannot. */
export function parseAmount(text: string): AmountReading {
  const reading = readNumber(text, (token) => RUPEE_WORDS.has(token) || CLOSING_WORDS.has(token));
  if (!reading.ok) return reading;
  const paise = reading.value.mul(100);
  if (paise.gt(MAX_PAISE)) return refuse('tooLarge');
  const isClear = paise.divisible(1) && !mayHavePointForComma(text);
  return isClear ? { ok: true, paise: paise.valueOf() } : refuse('decimals');
}

export function parseCount(text: string): NumberReading {
  return readNumber(text, () => false);
}

export function parsePercent(text: string): NumberReading {
  return readNumber(text, (token) => PERCENT_WORDS.has(token));
}

/** What a unit chip does to typed text: its word goes after the last number, in place of any unit there. */
export function withUnitWord(text: string, word: string): string {
  const tailStart = Array.from(text, (character) => /\d/.test(comparable(character))).lastIndexOf(true) + 1;
  if (tailStart === 0) return text;
  const characters = Array.from(text);
  const tail = characters.slice(tailStart).join('').trim().split(/\s+/);
  const kept = tail.filter((typed) => typed !== '' && typed !== '.' && !unitOf(tokenise(typed)[0] ?? ''));
  // The keypad has no space either, so one is left for the next number.
  return [characters.slice(0, tailStart).join(''), word, ...kept, ''].join(' ');
}
