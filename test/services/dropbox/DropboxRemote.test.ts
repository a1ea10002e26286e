import { DEFAULT_ACCOUNT_ID } from '../../../dev/fakes/dropbox/FakeDropbox';
import {
  createErrorResponse,
  createLookupErrorResponse,
  createUploadErrorResponse,
} from '../../../dev/fakes/dropbox/responses';
import { createSignedInClient } from '../../builders/dropbox';

const TEXT = '{"name":"김민준 🚀"}';

async function createClientWithFile() {
  const client = await createSignedInClient();
  return { ...client, rev: await client.remote.put(TEXT, null) };
}

test('a missing file has no content, rev or revisions', async () => {
  const { remote } = await createSignedInClient();

  expect(await remote.get()).toBeNull();
  expect(await remote.getLatestRev()).toBeNull();
  expect(await remote.listRevisions()).toEqual({ revisions: [], hasMore: false });
});

test('an uploaded file is downloaded with its rev', async () => {
  const { remote, rev } = await createClientWithFile();

  expect(await remote.get()).toEqual({ text: TEXT, rev });
});

test('an upload with the current rev becomes the latest version', async () => {
  const { remote, rev } = await createClientWithFile();

  const newRev = await remote.put('second', rev);

  expect(await remote.getLatestRev()).toBe(newRev);
});

test.each([
  ['a stale rev', '0123456789'],
  ['no rev', null],
])('an upload with %s does not replace the file', async (_description, rev) => {
  const { remote } = await createClientWithFile();

  expect(await remote.put('second', rev)).toBeNull();
  expect(await remote.get()).toMatchObject({ text: TEXT });
});

test('the rev of a deleted file is stale', async () => {
  const { remote, dropbox, rev } = await createClientWithFile();
  dropbox.state.files[DEFAULT_ACCOUNT_ID].isDeleted = true;

  expect(await remote.put('second', rev)).toBeNull();
});

test.each([
  ['insufficient_space', createUploadErrorResponse({ '.tag': 'insufficient_space' }), 'storageFull'],
  ['a full team folder', createUploadErrorResponse({ '.tag': 'team_folder_insufficient_space' }), 'storageFull'],
  ['a directory', createUploadErrorResponse({ '.tag': 'conflict', conflict: { '.tag': 'folder' } }), 'requestRejected'],
  ['an unknown tag', createErrorResponse(409, 'other', { '.tag': 'other' }), 'requestRejected'],
  ['status 400', new Response('Plain text', { status: 400 }), 'requestRejected'],
  ['status 403', createErrorResponse(403, 'no_permission', { '.tag': 'no_permission' }), 'requestRejected'],
  ['a truncated result', new Response('{"rev":"01'), 'offline'],
])('an upload that is answered with %s fails', async (_description, response, code) => {
  const { remote, handleRequest } = await createSignedInClient();
  handleRequest.mockResolvedValueOnce(response);

  await expect(remote.put(TEXT, null)).rejects.toMatchObject({ code });
});

test.each(['not_file', 'restricted_content'])('the lookup error %s is not read as a missing file', async (tag) => {
  const { remote, handleRequest } = await createSignedInClient();
  handleRequest.mockResolvedValueOnce(createLookupErrorResponse(tag));

  await expect(remote.get()).rejects.toMatchObject({ code: 'requestRejected' });
});

test('a truncated download is a network failure', async () => {
  const { remote, dropbox, handleRequest } = await createClientWithFile();
  handleRequest.mockImplementationOnce(async (request) => {
    const { headers } = await dropbox.handleRequest(request);
    return new Response(TEXT.slice(0, 5), { headers });
  });

  await expect(remote.get()).rejects.toMatchObject({ code: 'offline' });
});

test('revisions are listed newest first, page by page', async () => {
  const { remote } = await createSignedInClient();
  const expectedRevs: (string | null)[] = [];
  for (let index = 0; index < 30; index += 1)
    expectedRevs.unshift(await remote.put(`${index}`, expectedRevs[0] ?? null));

  const firstPage = await remote.listRevisions();
  const secondPage = await remote.listRevisions(firstPage.revisions.at(-1)?.rev);

  expect([...firstPage.revisions, ...secondPage.revisions].map(({ rev }) => rev)).toEqual(expectedRevs);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});

test('an earlier revision is downloaded by its rev', async () => {
  const { remote, rev } = await createClientWithFile();
  await remote.put('second', rev);

  expect(await remote.getRevision(rev!)).toEqual({ text: TEXT, rev });
});
