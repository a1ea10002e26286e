import type { Dataset } from '../../src/domain/records/dataset';
import { pressButton, pressControl, renderApp } from './app';
import type { createTestServices } from './createTestServices';

export async function renderPeopleTab(dataset?: Dataset, services?: ReturnType<typeof createTestServices>) {
  const app = await renderApp(dataset, services);
  await pressControl('tab', 'People');
  return app;
}

/** Deletes the person whose detail screen is open. */
export async function deleteCurrentPerson() {
  await pressButton('Delete person');
  await pressButton('Delete');
}
