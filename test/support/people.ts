import type { FakeContactSource } from '../../dev/fakes/FakeContactSource';
import type { Dataset } from '../../src/domain/records/dataset';
import { pressButton, pressControl, renderApp } from './app';

export async function renderPeopleTab(dataset?: Dataset) {
  const app = await renderApp(dataset);
  await pressControl('tab', 'People');
  return app;
}

export async function renderContactImport(sourceFields: Partial<FakeContactSource>, dataset?: Dataset) {
  const app = await renderPeopleTab(dataset);
  Object.assign(app.services.contactSource, sourceFields);
  await pressButton('Import contacts');
  return app;
}

/** Deletes the person whose detail screen is open. */
export async function deleteCurrentPerson() {
  await pressButton('Delete person');
  await pressButton('Delete');
}
