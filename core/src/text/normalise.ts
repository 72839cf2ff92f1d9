// The zero of Devanagari, Bengali, Tamil, Telugu and full-width digits.
const ZEROS = [0x0966, 0x09e6, 0x0be6, 0x0c66, 0xff10];
/** Those digits as ranges, for use inside a pattern's square brackets. */
export const OTHER_DIGIT_RANGES = ZEROS.map(
  (zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`,
).join('');
const OTHER_DIGITS = new RegExp(`[${OTHER_DIGIT_RANGES}]`, 'g');
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// Control characters and half an emoji, which PostgreSQL and URL encoding both refuse.
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/gu;

function toLatinDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(Math.min(...ZEROS.filter((zero) => zero <= code).map((zero) => code - zero)));
}

/** The text as a pattern should see it: Latin digits, one kind of dash, nothing invisible. */
export function plainForm(text: string): string {
  return text.replace(INVISIBLE, '').replace(DASHES, '-').replace(OTHER_DIGITS, toLatinDigit);
}

export function tidyText(text: string): string {
  return text.replace(UNSTORABLE, '').trim();
}

export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s{2,}|[^\S ]/g, ' ');
}

export function characterCount(text: string): number {
  return Array.from(text).length;
}
