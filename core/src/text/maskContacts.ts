import { OTHER_DIGIT_RANGES, plainForm } from './normalise';

const EMAIL = /[^\s@,;:()<>]+(?:@[^\s@\d₹,;:()<>][^\s@,;:()<>]*|\s?@\s?[^\s@,;:()<>]+\.[a-z]{2,})/gi;
// "chairs@Rs.350", "Register @ gem.gov.in"
const RATE_OR_SITE = /@\s?(?:rs|inr)\.?(?:\d|$)| @ ?\S+\.gov\.in$/i;
const DIGIT = `0-9${OTHER_DIGIT_RANGES}`;
const GAP = '\\s()./_\\u200b-\\u200f\\u2010-\\u2015\\u2212-';
const NUMBER_RUN = new RegExp(`[+(]{0,2}[${DIGIT}](?:[${GAP}]{0,3}[${DIGIT}])+`, 'g');

// Dates, years and round ranges also come to ten digits, and the owner needs them in the report.
const DATE = /\b\d{1,2}[./-]\d{1,2}[./-]20\d\d\b|\b20\d\d-\d\d(?:-\d\d)?\b/g;
const YEARS = /^(?:20\d\d\D*)+$/;
const ROUND_RANGE = /^[1-5]\d*000 ?- ?\d+000$/;
const REFERENCE_NUMBER = /\b[1-9]\d{13,}/g;

function isPhoneNumber(run: string): boolean {
  const plain = plainForm(run);
  if (YEARS.test(plain) || ROUND_RANGE.test(plain)) return false;
  return plain.replace(DATE, '').replace(REFERENCE_NUMBER, '').replace(/\D/g, '').length >= 10;
}

/** Replaces phone numbers and email addresses, which exported text must never hold. */
export function maskContacts(text: string, mask: string): string {
  return text
    .replace(EMAIL, (match) => (RATE_OR_SITE.test(match) ? match : mask))
    .replace(NUMBER_RUN, (run) => (isPhoneNumber(run) ? mask : run));
}
