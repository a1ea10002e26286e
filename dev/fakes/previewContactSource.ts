import { generateContacts, SAMPLE_CONTACTS } from '../sample-data/sampleContacts';
import { FakeContactSource } from './FakeContactSource';

const STATES: Record<string, Partial<FakeContactSource>> = {
  sample: { contacts: SAMPLE_CONTACTS },
  denied: { access: 'denied' },
  empty: { contacts: [] },
  limited: { access: 'limited', contacts: SAMPLE_CONTACTS.slice(0, 4), unsharedContacts: SAMPLE_CONTACTS.slice(4) },
  'limited-empty': { access: 'limited', unsharedContacts: SAMPLE_CONTACTS },
  loading: { listOutcome: 'pending' },
  failure: { listOutcome: 'rejected' },
};

function getSourceFields(state: string): Partial<FakeContactSource> {
  if (/^\d+$/.test(state)) return { contacts: generateContacts(Number(state)) };
  const fields = STATES[state];
  if (fields) return fields;
  throw new Error(`Unknown contacts state "${state}"; expected ${Object.keys(STATES).join(', ')} or a contact count`);
}

/** `state` is the value of the URL parameter `contacts`: a key of `STATES`, or the number of contacts to generate. */
export function createPreviewContactSource(state: string | null): FakeContactSource {
  return Object.assign(new FakeContactSource(), getSourceFields(state ?? 'sample'));
}
