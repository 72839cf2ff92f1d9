import { plainForm } from './normalise';

const JOINED_PAN = /[a-z]{5}\d{4}[a-z]/i;
const SPLIT_PAN = /(?:^|[^a-z]|pan)([a-z]{5})[\s._/-]*\d{4}(?=([\s._/-]*[a-z](?![a-z]).{0,3}))/gi;
const SPELLED_PAN = /(?:^|[^a-z])(?:[a-z][\s.-]+){5}(?:\d[\s.-]*){4}[a-z](?![a-z])/i;
// "Order 5000 A4 sheets", "Print 1000 T-shirts"
const PART_OF_A_NAME = /^\s+[a-z](?:\d(?![a-z])|-[a-z]{2})/i;
// "Order 1000 a month", "Sheet 1200 x 600", "Quote 2500k"
const ARTICLE_OR_UNIT = /^(?:\s+[ai]\s+[a-z]|\s*x\s*\d|\s*[gklmvw](?!\s*\dz))/i;
const PERSONAL_PAN = /^...p/i;

const DIGIT_RUN = /\+?\d+(?:[\s._/-]+\d+)*/g;
const YEAR = /^(?:19|20)\d\d$/;

/** Everyday phrases have a split PAN's shape too, so the last letter and what follows it tell them apart. */
function hasSplitPan(text: string): boolean {
  return Array.from(text.matchAll(SPLIT_PAN)).some(
    ([, letters = '', ending = '']) =>
      !PART_OF_A_NAME.test(ending) && (PERSONAL_PAN.test(letters) || !ARTICLE_OR_UNIT.test(ending)),
  );
}

function isAadhaarRun(run: string): boolean {
  const groups = run.replace(/^\+91\d{10}(?!\d)/, '').match(/\d+/g) ?? [];
  if (groups.length === 12 && groups.every((group) => group.length === 1)) return true;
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
  if (!/\d/.test(plain)) return false;
  return (
    JOINED_PAN.test(plain) ||
    SPELLED_PAN.test(plain) ||
    hasSplitPan(plain) ||
    (plain.match(DIGIT_RUN) ?? []).some(isAadhaarRun)
  );
}
