export const FORMAT_VERSION = 1;

export const KEY_PREFIX = 'bidtayaar:';
export const DEVICE_KEY = `${KEY_PREFIX}device`;
// One key a plan, because Android cannot read back a value over about 2 MB.
export const PLAN_KEY_PREFIX = `${KEY_PREFIX}plan:`;
export const SET_ASIDE_PREFIX = `${KEY_PREFIX}damaged:`;

/** Written in the same step as other changes, for a key that is removed just after. */
export const REMOVED = 'removed';

export type Entry = [key: string, value: string];
