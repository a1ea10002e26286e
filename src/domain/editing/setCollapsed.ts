import type { Dataset } from '../records/dataset';
import { ChangeSetBuilder } from './ChangeSetBuilder';
import type { EditContext, EditResult } from './edit';

/** Sets `collapsed` for each position id in `collapsedById`. Unknown ids are ignored. */
export function setCollapsed(
  dataset: Dataset,
  collapsedById: ReadonlyMap<string, boolean>,
  { now }: EditContext,
): EditResult {
  const builder = new ChangeSetBuilder(dataset, now);
  for (const [positionId, collapsed] of collapsedById) {
    if (dataset.positions.get(positionId)?.collapsed === !collapsed)
      builder.positions.update(positionId, { collapsed });
  }
  return { ok: true, changeSet: builder.build() };
}
