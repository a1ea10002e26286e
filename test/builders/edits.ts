import { applyChangeSet } from '../../src/domain/editing/changeSet';
import type { Edit } from '../../src/domain/editing/edit';
import type { Dataset } from '../../src/domain/records/dataset';
import { createTestId } from './records';

export const NOW = Date.parse('2027-01-08T12:00:00.000Z');

export const editContext = { now: NOW, createId: createTestId };

/** Runs `edit` and returns its result with the edited `dataset`. Throws if the edit is rejected. */
export function runEdit<Input, Output>(dataset: Dataset, edit: Edit<Input, Output>, input: Input) {
  const result = edit(dataset, input, editContext);
  if (!result.ok) throw new Error(`${edit.name} was rejected with error ${result.error}`);
  return { ...result, dataset: applyChangeSet(dataset, result.changeSet) };
}
