import * as v from 'valibot';
import { LANGUAGES } from '../languages';
import { textSchema } from '../text/freeText';
import { CONTACT_METHODS, emailSchema, phoneSchema } from './contact';

export const HELP_TYPES = ['workshop', 'ca_referral', 'guidance'] as const;
export const OPEN_STATUSES = ['submitted', 'acknowledged'] as const;
const HELP_STATUSES = [...OPEN_STATUSES, 'closed', 'withdrawn'] as const;
export const MAX_OPEN_REQUESTS = 3;

/** The form's fields as typed so far. The id is made once, so that sending twice makes one request. */
export const helpDraftSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  type: v.picklist(HELP_TYPES),
  name: v.string(),
  contactMethod: v.picklist(CONTACT_METHODS),
  contactValue: v.string(),
  district: v.string(),
  language: v.picklist(LANGUAGES),
  note: v.string(),
});
export type HelpDraft = v.InferOutput<typeof helpDraftSchema>;

const checkedFields = {
  ...helpDraftSchema.entries,
  name: textSchema('name'),
  district: textSchema('district'),
  note: v.optional(textSchema('note'), ''),
  consent: v.literal(true),
};

export const helpSubmissionSchema = v.variant('contactMethod', [
  v.object({ ...checkedFields, contactMethod: v.literal('phone'), contactValue: phoneSchema }),
  v.object({ ...checkedFields, contactMethod: v.literal('email'), contactValue: emailSchema }),
]);
export type HelpSubmission = v.InferOutput<typeof helpSubmissionSchema>;

export const helpRequestSchema = v.object({
  ...helpDraftSchema.entries,
  reference: v.string(),
  status: v.picklist(HELP_STATUSES),
  consentAt: v.string(),
  createdAt: v.string(),
});
export type HelpRequest = v.InferOutput<typeof helpRequestSchema>;
