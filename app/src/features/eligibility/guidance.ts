import {
  gstBasis,
  OFFICIAL_SITES,
  type DocumentKey,
  type DocumentNeed,
  type PlanData,
} from '@bidtayaar/core';
import type { Texts } from '../../i18n/texts';

type Guidance = Record<'why' | 'whose' | 'ready' | 'cost', string>;
type Firm = Pick<PlanData, 'offering' | 'businessKind'> & { need: DocumentNeed };

export const DOCUMENT_SITES: Record<DocumentKey, string[]> = {
  pan: [OFFICIAL_SITES.protean, OFFICIAL_SITES.utiitsl],
  bank: [],
  gst: [OFFICIAL_SITES.gst],
  udyam: [OFFICIAL_SITES.udyam],
};

/** How this kind of business gets a document. */
export function guidanceFor({ t, legal }: Texts, document: DocumentKey, firm: Firm): Guidance {
  const kind = firm.businessKind ?? 'unknown';
  const cost = t(`documents.${document}.cost`, legal);
  switch (document) {
    case 'pan': {
      const holder = kind === 'unknown' || kind === 'proprietor' ? kind : 'other';
      const ready = t(holder === 'other' ? 'documents.pan.readyOther' : 'documents.pan.ready');
      return { why: t('documents.pan.why'), whose: t(`documents.pan.whose.${holder}`), ready, cost };
    }
    case 'bank':
      return {
        why: t('documents.bank.why'),
        whose: t('documents.bank.whose'),
        ready: t('documents.bank.ready'),
        cost,
      };
    case 'gst': {
      const why = `${t('documents.gst.why')}\n${t(`documents.gst.threshold.${gstBasis(firm.offering)}`, legal)}`;
      return { why, whose: t('documents.gst.whose'), ready: t('documents.gst.ready'), cost };
    }
    case 'udyam': {
      const why = t(firm.need === 'optional' ? 'documents.udyam.whyOptional' : 'documents.udyam.why');
      const person = t(`documents.udyam.person.${kind === 'company' || kind === 'trust' ? 'other' : kind}`);
      return { why, whose: t('documents.udyam.whose'), ready: t('documents.udyam.ready', { person }), cost };
    }
  }
}
