import { UNITS } from '../amounts/words';

// In paise, so that a legal figure reads here as it does in its source.
export const THOUSAND = UNITS.thousand * 100;
export const LAKH = UNITS.lakh * 100;
export const CRORE = UNITS.crore * 100;
