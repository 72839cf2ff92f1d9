import { GST_THRESHOLDS } from '../rules/gst';
import type { BenefitAccess, Offering } from './business';

/** In the order in which one depends on another. */
export const DOCUMENTS = ['pan', 'bank', 'gst', 'udyam'] as const;
export type DocumentKey = (typeof DOCUMENTS)[number];

export type DocumentNeed =
  | 'toRegister'
  | 'compulsory'
  | 'mostSellers'
  | 'unlocksBenefits'
  | 'mayUnlockBenefits'
  | 'optional'
  | 'notApplicable';

const UDYAM_NEED: Record<BenefitAccess, DocumentNeed> = {
  yes: 'unlocksBenefits',
  ifOwnWork: 'mayUnlockBenefits',
  unknown: 'mayUnlockBenefits',
  medium: 'optional',
  resell: 'optional',
  works: 'optional',
  above: 'notApplicable',
};

export function isDocument(key: string | null): key is DocumentKey {
  return DOCUMENTS.some((document) => document === key);
}

/** Which GST threshold applies, or `unknown` until the owner says what they sell. */
export function gstBasis(offering: Offering | null): 'goods' | 'services' | 'unknown' {
  if (!offering) return 'unknown';
  return offering === 'make' || offering === 'resell' ? 'goods' : 'services';
}

export function documentNeeds(
  totalTurnover: number | null,
  offering: Offering | null,
  benefits: BenefitAccess,
): Record<DocumentKey, DocumentNeed> {
  const threshold = GST_THRESHOLDS[gstBasis(offering) === 'services' ? 'services' : 'goods'];
  return {
    pan: 'toRegister',
    bank: 'toRegister',
    gst: (totalTurnover ?? 0) > threshold ? 'compulsory' : 'mostSellers',
    udyam: UDYAM_NEED[benefits],
  };
}
