import { FakeContactSource } from './FakeContactSource';

/** `state` is the value of the URL parameter `contacts`. */
export function createPreviewContactSource(state: string | null): FakeContactSource {
  const source = new FakeContactSource();
  if (state === 'denied') source.access = 'denied';
  return source;
}
