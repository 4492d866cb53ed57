import type { FormDefinition, FormField } from '@/api/schema.gen';

const NAME_FIELD: FormField = { key: 'name', label: 'Full name', type: 'text', required: true, prefill: 'name' };
const SIGNATURE_FIELD: FormField = { key: 'signature', label: 'Signature', type: 'signature', required: true };

function buildStatement(key: string, label: string): FormField {
  return { key, label, type: 'check', required: true };
}

const STARTER_FORMS: FormDefinition[] = [
  {
    title: 'Confidentiality agreement',
    introduction:
      'You will see patient and business information in your work. Use it only to care for your patients, and share it only with those who need it for their care.',
    fields: [
      NAME_FIELD,
      buildStatement('policy', 'I have read the privacy policy and will follow it.'),
      buildStatement('reporting', 'I will report any loss or misuse of patient information the same day.'),
      SIGNATURE_FIELD,
    ],
  },
  {
    title: 'Health attestation',
    fields: [
      NAME_FIELD,
      { key: 'physical', label: 'Date of last physical', type: 'date', required: true },
      buildStatement('able', 'I am able to perform my clinical duties, with or without reasonable accommodation.'),
      SIGNATURE_FIELD,
    ],
  },
  {
    title: 'Handbook acknowledgment',
    fields: [
      NAME_FIELD,
      buildStatement('handbook', 'I have received and read the handbook, and I agree to follow it.'),
      SIGNATURE_FIELD,
    ],
  },
  {
    title: 'Emergency contact',
    fields: [
      { key: 'contact', label: 'Contact’s name', type: 'text', required: true },
      { key: 'relationship', label: 'Relationship to you', type: 'text', required: true },
      { key: 'phone', label: 'Contact’s phone', type: 'text', required: true },
      { key: 'notes', label: 'Anything else we should know', type: 'text', required: false, multiline: true },
    ],
  },
];

/** Returns the usual forms whose titles the organization does not have yet. */
export function listStarterForms(templates: FormDefinition[]): FormDefinition[] {
  return STARTER_FORMS.filter((starter) => !templates.some(({ title }) => title === starter.title));
}
