import { applyDraft } from '../../src/domain/compare/applyDraft';
import { describeChange } from '../../src/domain/compare/changeText';
import { compareOrganizations } from '../../src/domain/compare/compareOrganizations';
import type { TransferMode } from '../../src/domain/editing/assignment';
import { applyChangeSet, type ChangeSet } from '../../src/domain/editing/changeSet';
import type { Edit } from '../../src/domain/editing/edit';
import { copyAsDraft } from '../../src/domain/editing/organizationEdits';
import { createPosition, updatePosition, type PositionFields } from '../../src/domain/editing/positionEdits';
import { revertChangeSet } from '../../src/domain/editing/revertChangeSet';
import { deletePosition, type DeleteMode } from '../../src/domain/editing/structureEdits';
import { listSubtree, traverseTree } from '../../src/domain/records/positionTree';
import { getTree, resolveDataset } from '../../src/domain/records/resolveDataset';
import { buildCompany } from './company';
import { NOW, runEdit } from './edits';
import { ORGANIZATION_ID } from './records';

/** Runs real edits on `dataset`, which starts with one draft of `ORGANIZATION_ID`. Positions are named by title. */
export class DraftScenario {
  readonly draftId: string;

  constructor(public dataset = buildCompany().dataset) {
    this.draftId = this.copyAsDraft(ORGANIZATION_ID);
  }

  runEdit<Input, Output>(edit: Edit<Input, Output>, input: Input) {
    const result = runEdit(this.dataset, edit, input);
    this.dataset = result.dataset;
    return result;
  }

  undoEdit({ changeSet }: { changeSet: ChangeSet }) {
    this.dataset = applyChangeSet(this.dataset, revertChangeSet(this.dataset, changeSet, NOW));
  }

  copyAsDraft(organizationId: string) {
    return this.runEdit(copyAsDraft, { organizationId }).draftId;
  }

  /** The result's `datedDraftId` is the draft that keeps the previous structure. */
  applyDraft(draftId = this.draftId) {
    const { changeSet } = this.runEdit(applyDraft, { draftId, sourceId: ORGANIZATION_ID });
    return { changeSet, datedDraftId: changeSet.organizations.find(({ before }) => !before)?.id ?? '' };
  }

  listPositions(organizationId = this.draftId) {
    return listSubtree(getTree(resolveDataset(this.dataset), organizationId), null);
  }

  /** Lists all that a user sees of each position, in chart order and without ids. */
  listContent(organizationId = this.draftId) {
    return traverseTree(getTree(resolveDataset(this.dataset), organizationId)).map(({ position, depth }) => {
      const { title, department, notes, style, personId } = position;
      return { depth, title, department, notes, style, personId };
    });
  }

  getPositionId(title: string, organizationId = this.draftId) {
    const position = this.listPositions(organizationId).find((candidate) => candidate.title === title);
    if (!position) throw new Error(`Organization ${organizationId} has no position with title "${title}"`);
    return position.id;
  }

  addPosition(title: string, parentTitle: string, organizationId = this.draftId) {
    const fields = { title, parentId: this.getPositionId(parentTitle, organizationId) };
    return this.runEdit(createPosition, { organizationId, fields });
  }

  updatePosition(title: string, fields: Partial<PositionFields>, organizationId = this.draftId) {
    return this.runEdit(updatePosition, { positionId: this.getPositionId(title, organizationId), fields });
  }

  movePosition(title: string, parentTitle: string) {
    return this.updatePosition(title, { parentId: this.getPositionId(parentTitle) });
  }

  deletePosition(title: string, mode: DeleteMode = 'moveChildrenUp', organizationId = this.draftId) {
    return this.runEdit(deletePosition, { positionId: this.getPositionId(title, organizationId), mode });
  }

  getPersonId(firstName: string) {
    return [...this.dataset.people.values()].find((person) => person.firstName === firstName)?.id ?? '';
  }

  assignPerson(title: string, firstName: string, transferMode: TransferMode = 'move') {
    const assignment = { type: 'existingPerson', personId: this.getPersonId(firstName), transferMode } as const;
    return this.runEdit(updatePosition, { positionId: this.getPositionId(title), assignment });
  }

  getComparison(organizationId = this.draftId, baselineId = ORGANIZATION_ID) {
    const comparison = compareOrganizations(this.dataset, { organizationId, baselineId });
    if (!comparison) throw new Error(`Organization ${organizationId} or ${baselineId} is not live`);
    return comparison;
  }

  /** Returns each change as `kind: label | detail`. */
  describeChanges(organizationId = this.draftId, baselineId = ORGANIZATION_ID) {
    const comparison = this.getComparison(organizationId, baselineId);
    return comparison.changes.map((change) => {
      const { label, detail } = describeChange(comparison, change);
      return `${change.kind}: ${label} | ${detail}`;
    });
  }
}
