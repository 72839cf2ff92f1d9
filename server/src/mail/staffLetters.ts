import type { HelpRow } from '../db/schema';
import type { Letter } from './mailer';

/** The owner's words go only in the body, and the note is quoted so that it cannot pass for our own lines. */
export function newRequestLetter(request: HelpRow): Letter {
  const { reference } = request;
  const lines = [
    `Reference: ${reference}`,
    `Type: ${request.type}`,
    `Name: ${request.name}`,
    `Contact by ${request.contactMethod}: ${request.contactValue}`,
    `District: ${request.district}`,
    `Language: ${request.language}`,
    `Consent given: ${request.consentAt.toISOString()}`,
    'Note:',
    request.note.replace(/^/gm, '> '),
    '',
    `When you take it up: npm run staff -- acknowledge ${reference}`,
    `When it is done:     npm run staff -- close ${reference}`,
  ];
  return { subject: `New help request ${reference}`, text: lines.join('\n') };
}

export function stopContactLetter(reference: string): Letter {
  return {
    subject: `Stop contact: help request ${reference}`,
    text: `Consent for request ${reference} has been withdrawn. Make no further contact, and delete any mail about it.`,
  };
}
