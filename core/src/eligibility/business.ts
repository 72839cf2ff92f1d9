import type { Category } from './classify';

export const OFFERINGS = ['make', 'services', 'resell', 'works'] as const;
export type Offering = (typeof OFFERINGS)[number];

export const BUSINESS_KINDS = ['proprietor', 'partnership', 'company', 'trust'] as const;
export type BusinessKind = (typeof BUSINESS_KINDS)[number];

export const EXTRAS = [
  'aadhaarMobile',
  'sameName',
  'taxReturns',
  'digitalSignature',
  'rightPerson',
  'deed',
  'cin',
  'trustNumber',
  'vendorAssessment',
  'brandApproval',
  'makerAuthorisation',
  'tradeLicence',
] as const;
export type Extra = (typeof EXTRAS)[number];

const EXTRAS_FOR: Record<Offering | BusinessKind | 'everyone', Extra[]> = {
  everyone: ['aadhaarMobile', 'sameName', 'taxReturns', 'digitalSignature'],
  proprietor: [],
  partnership: ['rightPerson', 'deed'],
  company: ['rightPerson', 'cin'],
  trust: ['rightPerson', 'trustNumber'],
  make: ['vendorAssessment', 'brandApproval'],
  resell: ['makerAuthorisation'],
  services: ['tradeLicence'],
  works: [],
};

export function extrasFor(offering: Offering | null, kind: BusinessKind | null): Extra[] {
  return ([offering, kind, 'everyone'] as const).flatMap((answer) => (answer ? EXTRAS_FOR[answer] : []));
}

/** Whether the tender benefits apply (`yes`, `ifOwnWork`, `unknown`), or the reason they don't. */
export type BenefitAccess = 'yes' | 'ifOwnWork' | 'unknown' | 'medium' | 'above' | 'resell' | 'works';

export function benefitAccess(category: Category, offering: Offering | null): BenefitAccess {
  if (category === 'above' || category === 'medium') return category;
  if (offering === 'resell' || offering === 'works') return offering;
  if (category === 'none') return 'unknown';
  return offering ? 'yes' : 'ifOwnWork';
}
