import { plainForm } from '../text/normalise';

export const UNITS = { thousand: 1_000, lakh: 100_000, crore: 10_000_000 } as const;
export type Unit = keyof typeof UNITS;

/** ड़ and ज़ are typed composed, decomposed or without their dot, so the dot is dropped before matching. */
export function comparable(text: string): string {
  return plainForm(text)
    .normalize('NFD')
    .replace(/\u093c|\u09bc/g, '')
    .toLowerCase();
}

function wordSet(words: string): Set<string> {
  return new Set(comparable(words).split(/\s+/));
}

const UNIT_WORDS: [Unit, Set<string>][] = [
  ['thousand', wordSet(`k thousand thousands hazar hazaar hajar हज़ार হাজার ஆயிரம் ஆயிரத்து వెయ్యి వేయి వేలు వేల`)],
  [
    'lakh',
    wordSet(`l lakh lakhs lac lacs lkh lkhs laakh लाख लक्ष লাখ লক্ষ
      லட்சம் இலட்சம் லட்சத்து இலட்சத்து லட்சங்கள் లక్ష లక్షలు లక్షల లక్షా`),
  ],
  ['crore', wordSet(`cr crs crore crores karod karor koti करोड़ कोटी কোটি கோடி கோடியே கோடிகள் కోటి కోట్లు కోట్ల`)],
];

export const RUPEE_WORDS = wordSet(`₹ ₨ ৳ rs re inr rupee rupees rupaye रु रू रुपये रुपए रुपया रूपये रूपए
  টাকা রুপি ரூ ரூபாய் రూ రూపాయలు రూపాయి రూపాయల`);

export const CLOSING_WORDS = wordSet(`/- /= only मात्र केवल फक्त মাত্র மட்டும் మాత్రమే`);

export const PERCENT_WORDS = wordSet(`% ％ percent प्रतिशत टक्के শতাংশ சதவீதம் శాతం`);

export const RANGE_WORDS = wordSet(`- ~ to or से ते থেকে முதல் నుండి`);

export function unitOf(word: string): Unit | undefined {
  return UNIT_WORDS.find(([, words]) => words.has(word))?.[0];
}
