import type { Dataset } from '../records/dataset';
import type { ChangeSet } from './changeSet';

/** The clock and id source of an edit. They are parameters, so that domain functions stay pure. */
export interface EditContext {
  /** Milliseconds since the epoch. */
  now: number;
  createId: () => string;
}

export type EditError =
  | 'organizationNotFound'
  | 'positionNotFound'
  | 'parentNotFound'
  | 'personNotFound'
  | 'parentIsDescendant'
  | 'invalidInput'
  | 'historyEmpty'
  | 'writeFailed';

/** `Output` holds what the caller needs besides the changes, such as the id of a new record. */
export type EditResult<Output = unknown> =
  ({ ok: true; changeSet: ChangeSet } & Output) | { ok: false; error: EditError };

export type Edit<Input, Output = unknown> = (
  dataset: Dataset,
  input: Input,
  context: EditContext,
) => EditResult<Output>;
