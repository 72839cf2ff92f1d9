import { LAKH } from './rupees';

/** Total yearly turnover, exports included, above which registration is due. Some states set less. */
export const GST_THRESHOLDS = {
  source: 'GST registration rules, as summarised by cleartax.in',
  goods: 40 * LAKH,
  services: 20 * LAKH,
} as const;

export const GST_USUAL_WORKING_DAYS = { from: 3, to: 7 } as const;
