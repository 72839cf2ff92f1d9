import {
  BUYING_RULES,
  GEM_HELPDESK,
  GST_THRESHOLDS,
  GST_USUAL_WORKING_DAYS,
  MICRO_SMALL_BENEFITS,
  MSME_LIMITS,
  OFFICIAL_SITES,
  PORTAL_CHARGES,
  PORTAL_TERMS,
  RULES_CHECKED,
} from '@bidtayaar/core';
import type { TFunction } from 'i18next';
import { exactRupees } from '../wording/amounts';
import { formatDay, formatMonth } from '../wording/dates';

/** Core's legal figures as text parameters, so that a changed figure needs no new translation. */
export function legalFigures(t: TFunction): Record<string, string | number> {
  const money = (paise: number): string => exactRupees(t, paise, 'long');
  return {
    ...MICRO_SMALL_BENEFITS,
    ...PORTAL_TERMS,
    limitsDate: formatDay(t, MSME_LIMITS.effectiveFrom),
    limitsVersion: MSME_LIMITS.version,
    rulesChecked: formatMonth(t, RULES_CHECKED),
    gstGoods: money(GST_THRESHOLDS.goods),
    gstServices: money(GST_THRESHOLDS.services),
    gstDaysFrom: GST_USUAL_WORKING_DAYS.from,
    gstDaysTo: GST_USUAL_WORKING_DAYS.to,
    directUpTo: money(BUYING_RULES.directUpTo),
    lowestPriceUpTo: money(BUYING_RULES.lowestPriceUpTo),
    makersCompared: BUYING_RULES.makersCompared,
    yearlyOrdersFrom: money(PORTAL_CHARGES.yearlyOrdersFrom),
    yearlyFee: money(PORTAL_CHARGES.yearlyFee),
    orderAbove: money(PORTAL_CHARGES.orderAbove),
    orderFeePct: PORTAL_CHARGES.orderFeePct,
    orderFeeCap: money(PORTAL_CHARGES.orderFeeCap),
    gemSite: OFFICIAL_SITES.gem,
    complaintsSite: OFFICIAL_SITES.complaints,
    helpdesk: GEM_HELPDESK.join(', '),
  };
}
