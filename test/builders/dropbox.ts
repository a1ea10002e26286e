import { createFakeDropboxProvider } from '../../dev/fakes/dropbox/createFakeDropboxProvider';
import { FakeDropbox } from '../../dev/fakes/dropbox/FakeDropbox';
import { MemoryTokenStorage } from '../fakes/MemoryTokenStorage';

/** Creates the real client on a fake Dropbox. `handleRequest` is a mock, so a test can replace single responses. */
export function createDropboxClient() {
  const dropbox = new FakeDropbox();
  const tokenStorage = new MemoryTokenStorage();
  const handleRequest = jest.fn((request: Request) => dropbox.handleRequest(request));
  return { ...createFakeDropboxProvider(handleRequest, tokenStorage), dropbox, tokenStorage, handleRequest };
}

export async function createSignedInClient() {
  const client = createDropboxClient();
  await client.account.signIn();
  client.handleRequest.mockClear();
  return client;
}
