import { plainForm } from './normalise';

const FOUR_DIGITS = /^(?:\D*\d){4}/;
const JOINED_PAN = /[a-z]{5}\d{4}[a-z]/i;
const SPLIT_PAN =
  /(pan(?:\W*(?:no|number|card|is))*\W*|^|[^a-z])([a-z]{5})[\s._/-]*\d{4}(?=([\s._/-]*[a-z](?![a-z]).{0,3}))/gi;
// "Order 5000 A4 sheets", "Print 1000 T-shirts", "March 2026 P&L", "Quote 5000 p.m."
const PART_OF_A_NAME = /^\s+[a-z](?:\d(?![a-z])|-[a-z]{2}|[&.][a-z](?![a-z]))/i;
// "Order 1000 a month", "Sheet 1200 x 600", "Quote 2500k"
const ARTICLE_OR_UNIT = /^(?:\s+[ai]\s+[a-z]|\s*x\s*\d|\s*[gklmvw](?!\s*\dz))/i;
// "April 2026 E way bill"
const CAPITALISED_WORD = /^[A-Z][a-z]+$/;
const STARTS_A_PHRASE = /^\s+[a-z]\s+[a-z]/i;
// The fourth letter tells a PAN's holder. P, for a person, is rare there in words; the others count in capitals.
const REAL_PAN_START = /^(?:...[pP].|[A-Z]{3}[ABCFGHJLT][A-Z])$/;
const SPELLED_PAN = /(?:^|[^a-z])(?:[a-z][\s.-]+){5}(?:\d[\s.-]*){4}[a-z](?![a-z])/i;

const DIGIT_RUN = /\+?\d+(?:[\s._/-]+\d+)*/g;
const AADHAAR_BY_NAME = /adh?aa?r|आधार|আধার|ஆதார்|ఆధార్/i;
const YEAR = /^(?:19|20)\d\d$/;

/** Everyday phrases have a split PAN's shape too, so what stands around the digits tells them apart. */
function hasSplitPan(text: string): boolean {
  return Array.from(text.matchAll(SPLIT_PAN)).some(([, lead = '', letters = '', ending = '']) => {
    if (PART_OF_A_NAME.test(ending)) return false;
    if (/^pan/i.test(lead) || REAL_PAN_START.test(letters)) return true;
    return !ARTICLE_OR_UNIT.test(ending) && !(CAPITALISED_WORD.test(letters) && STARTS_A_PHRASE.test(ending));
  });
}

/** Twelve digits in fours. Other even groups may be postcodes or sizes, unless the text names Aadhaar. */
function isAadhaarRun(run: string, isNamed: boolean): boolean {
  const groups = run.replace(/^\+91\d{10}(?!\d)/, '').match(/\d+/g) ?? [];
  const isEvenlySplit = groups.length > 0 && groups.every((group) => group.length * groups.length === 12);
  if (isEvenlySplit && (isNamed || groups.length === 12)) return true;
  return groups.some((_, start) =>
    [1, 2, 3].some((count) => {
      const window = groups.slice(start, start + count);
      return (
        window.join('').length === 12 &&
        window.every((group) => group.length % 4 === 0) &&
        !window.every((group) => YEAR.test(group))
      );
    }),
  );
}

/** Whether text holds something shaped like a PAN (alone or inside a GSTIN) or an Aadhaar number. */
export function containsIdentifier(text: string): boolean {
  const plain = plainForm(text);
  if (!FOUR_DIGITS.test(plain)) return false;
  const namesAadhaar = AADHAAR_BY_NAME.test(plain);
  return (
    JOINED_PAN.test(plain) ||
    SPELLED_PAN.test(plain) ||
    hasSplitPan(plain) ||
    (plain.match(DIGIT_RUN) ?? []).some((run) => isAadhaarRun(run, namesAadhaar))
  );
}
