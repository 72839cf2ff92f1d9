/** The month of the newest source behind any figure in this folder. */
export const RULES_CHECKED = '2026-11';

export const OFFICIAL_SITES = {
  gem: 'gem.gov.in',
  protean: 'tinpan.proteantech.in',
  utiitsl: 'utiitsl.com',
  gst: 'gst.gov.in',
  udyam: 'udyamregistration.gov.in',
  complaints: 'odr.msme.gov.in',
} as const;

export const GEM_HELPDESK = ['1800-419-3436', '1800-102-3436'] as const;
