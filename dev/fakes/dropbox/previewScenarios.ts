import { listRecords } from '../../../src/domain/records/dataset';
import { parseDocument, SCHEMA_VERSION, serializeDocument } from '../../../src/domain/records/document';
import { getUserEditTimestamp } from '../../../src/domain/records/timestamps';
import { generateOrganization } from '../../sample-data/generateOrganization';
import { DEFAULT_ACCOUNT_ID, type FakeDropbox } from './FakeDropbox';
import { createRateLimitResponse, createUploadErrorResponse } from './responses';
import { getCurrentVersion, writeFileVersion } from './state';

const OTHER_ACCOUNT_ID = '2002';
const SLOW_RESPONSE_DELAY_MS = 8000;

interface Scenario {
  /** Changes the fake when the page loads. */
  prepare?: (dropbox: FakeDropbox) => void;
  /** Runs before each request to a file route. A returned response replaces the fake's. */
  interceptFileRequest?: (request: Request) => Promise<Response | undefined>;
}

/** Renames every organization in the remote file, as another device would. */
function renameRemoteOrganizations({ state }: FakeDropbox): void {
  const result = parseDocument(getCurrentVersion(state, DEFAULT_ACCOUNT_ID)?.text ?? '');
  if (!result.ok) return;
  const records = listRecords(result.dataset);
  const organizations = records.organizations.map((organization, index) => ({
    ...organization,
    name: `Renamed elsewhere ${index + 1}`,
    updatedAt: getUserEditTimestamp(organization.updatedAt, Date.now()),
  }));
  writeFileVersion(state, DEFAULT_ACCOUNT_ID, serializeDocument({ ...records, organizations }));
}

/** The values of the preview's `dropbox` URL parameter, besides `unavailable`. */
const SCENARIOS: Record<string, Scenario> = {
  offline: { interceptFileRequest: () => Promise.reject(new Error('Injected failure: dropbox=offline')) },
  slow: {
    interceptFileRequest: () => new Promise((resolve) => setTimeout(() => resolve(undefined), SLOW_RESPONSE_DELAY_MS)),
  },
  busy: { interceptFileRequest: async () => createRateLimitResponse(60) },
  full: {
    interceptFileRequest: async ({ url }) =>
      url.endsWith('/upload') ? createUploadErrorResponse({ '.tag': 'insufficient_space' }) : undefined,
  },
  revoked: { prepare: ({ state }) => state.grants.splice(0) },
  unreadable: { prepare: ({ state }) => writeFileVersion(state, DEFAULT_ACCOUNT_ID, '{"schemaVersion":') },
  newer: {
    prepare: ({ state }) => writeFileVersion(state, DEFAULT_ACCOUNT_ID, `{"schemaVersion":${SCHEMA_VERSION + 1}}`),
  },
  renamed: { prepare: renameRemoteOrganizations },
  'other-account': {
    prepare(dropbox) {
      dropbox.signedInAccountId = OTHER_ACCOUNT_ID;
      writeFileVersion(dropbox.state, OTHER_ACCOUNT_ID, serializeDocument(generateOrganization(30)));
    },
  },
};

export function getScenario(name: string | null): Scenario {
  const scenario = name === null ? {} : SCENARIOS[name];
  if (!scenario) throw new Error(`Unknown dropbox scenario "${name}"; expected ${Object.keys(SCENARIOS).join(', ')}`);
  return scenario;
}
