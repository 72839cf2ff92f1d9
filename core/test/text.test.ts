import * as fc from 'fast-check';
import { containsIdentifier, maskContacts, readText } from '../src';
import { readContact } from '../src/api';
import cases from './cases/identifiers.json';
import { seeded } from './support';

test.each(cases.filter((each) => !each.field))('guard: $why', ({ text, blocked }) => {
  expect(containsIdentifier(text)).toBe(blocked);
});

test.each(cases.filter((each) => each.field))('guard: $why', ({ text, field }) => {
  expect(readContact(field, text)).toBe('+919876543210');
});

test.each([
  '27ABCDE1234F1Z5',
  'ABCCE 1234 K',
  'ABCFE1234 L',
  'pan no: abcce 1234 k',
  'abcde 1234 f is mine',
  'Aadhaar 999 941 057 058',
  'आधार 999941 057058',
  '27 ABCDE 1234 F 1Z5',
  'abcde 1234 f',
  'abcde-1234-a',
  'ABCDE 1234F',
  'ABCPE 1234 K',
  'abcpe 1234 k',
  'ABCDE 1234 A',
  'A B C D E 1 2 3 4 F',
  'ABCDE\u200b1234F',
  '9999-4105-7058',
  '9999 – 4105 – 7058',
  '99994105 7058',
  '1234 5678 9012',
  '+91 98765 43210 9999 4105 7058',
  '9 9 9 9 4 1 0 5 7 0 5 8',
])('guard refuses %s', (text) => expect(containsIdentifier(text)).toBe(true));

test.each([
  'ORDER 1000 A MONTH',
  'Send March 2026 P&L to CA',
  'April 2026 E way bill',
  'Quote 5000 p.m.',
  'Order 1000 T shirts',
  'Sizes 100 200 300 400',
  'Link Aadhaar to +919876543210',
  'Motor 1500 W',
  'Sheet 1200 x 600',
  'Water 1000 L tank',
  'Order 5000 A4 sheets',
  'Print 1000 T-shirts',
  '+91 9876543210',
  'Helpdesk 1800-419-3436',
  '15/01/2027 1500',
])('guard lets through %s', (text) => expect(containsIdentifier(text)).toBe(false));

test('free text is tidied, counted in characters and guarded', () => {
  expect(readText('itemTitle', '  Get \n DSC\u0000 \ud83d')).toEqual({ ok: true, text: 'Get DSC' });
  expect(readText('itemTitle', '😀'.repeat(120)).ok).toBe(true);
  expect(readText('itemTitle', 'a'.repeat(121)).reason).toBe('tooLong');
  expect(readText('planName', ' ').reason).toBe('empty');
  expect(readText('note', 'ABCDE\u00001234F').reason).toBe('identifier');
});

test('text that was accepted once is accepted again unchanged, and can go in a link', () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map(String.fromCharCode);
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (typed) => {
      const { text } = readText('note', typed);
      expect(readText('note', text)).toEqual({ ok: true, text });
      expect(decodeURIComponent(encodeURIComponent(text))).toBe(text);
    }),
    seeded,
  );
});

test.each([
  '9876543210',
  '+91 98765 43210',
  '+91-98765-43210',
  '98765.43210',
  '020/23456789',
  '00919876543210',
  '(022) 2345 6789',
  '९८७६५ ४३२१०',
  '0091 98765 43210',
  '98 76 54 32 10',
  'owner@example.com',
  'owner @ example.com',
  'मालिक@उदाहरण.भारत',
  'a.b+c@123.example.in',
])('masks %s', (contact) => expect(maskContacts(`Call ${contact} today`, '#')).toBe('Call # today'));

test.each([
  'Bid closes 15-01-2027 1500',
  'Cap is 1,00,00,00,000',
  'Bid GEM/2026/B/0000001',
  'GEMC-511687700000001',
  'ITR 2023 2024 2025',
  'ITR 2023-24 2024-25',
  '500 chairs @ 350',
  'chairs@Rs.350',
  'Quote 40000-50000',
  'Register @ gem.gov.in',
  'Closes 15/01/2027 1500',
])('does not mask %s', (text) => expect(maskContacts(text, '#')).toBe(text));

test('contacts are read as typed', () => {
  expect(readContact('email', ' Asham1990K@Example.com ')).toBe('asham1990k@example.com');
  expect(readContact('email', 'a@example.com, b@example.com')).toBeNull();
  expect(readContact('email', 'owner@gmail')).toBeNull();
  expect(
    ['098765 43210', '+91 (98765) 43210', '९८७६५-४३२१०'].map((text) => readContact('phone', text)),
  ).toEqual(Array(3).fill('+919876543210'));
  expect(readContact('phone', '98765')).toBeNull();
});
