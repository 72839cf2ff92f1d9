import * as v from 'valibot';

export const researchConsentSchema = v.object({ consent: v.boolean() });
