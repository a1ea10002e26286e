export interface FileVersion {
  rev: string;
  text: string;
  modifiedAt: number;
}

interface StoredFile {
  /** Newest first. */
  versions: FileVersion[];
  isDeleted: boolean;
}

/** One approval of the consent page, with the tokens that were issued for it. */
export interface Grant {
  accountId: string;
  scopes: string[];
  codeChallenge: string;
  /** `null` once it has been exchanged. */
  code: string | null;
  /** `null` unless offline access was requested. */
  refreshToken: string | null;
  accessTokens: { value: string; expiresAt: number }[];
}

/** Everything that the fake stores. It is plain JSON, so that the preview can persist it. */
export interface DropboxState {
  grants: Grant[];
  /** The file `/orgchart.json` of each account, by account id. */
  files: Record<string, StoredFile>;
}

export function createRandomHex(): string {
  return crypto.randomUUID().replaceAll('-', '');
}

export function writeFileVersion(state: DropboxState, accountId: string, text: string): FileVersion {
  const version = { rev: createRandomHex(), text, modifiedAt: Date.now() };
  state.files[accountId] = { versions: [version, ...(state.files[accountId]?.versions ?? [])], isDeleted: false };
  return version;
}

export function getCurrentVersion(state: DropboxState, accountId: string): FileVersion | undefined {
  const file = state.files[accountId];
  return file?.isDeleted ? undefined : file?.versions[0];
}
