import { listCandidates } from '../../../src/domain/chart/candidates';
import { copyAsDraft } from '../../../src/domain/editing/organizationEdits';
import { updatePosition } from '../../../src/domain/editing/positionEdits';
import { listSubtree } from '../../../src/domain/records/positionTree';
import { resolveDataset } from '../../../src/domain/records/resolveDataset';
import { buildCompany } from '../../builders/company';
import { runEdit } from '../../builders/edits';
import { ORGANIZATION_ID } from '../../builders/records';
import { resolveTree } from '../../builders/trees';

const { dataset, amara, mei, sam } = buildCompany();

test('a standard organization lists people alphabetically', () => {
  expect(listCandidates(resolveDataset(dataset), ORGANIZATION_ID, '').map(({ person }) => person)).toEqual([
    amara,
    mei,
    sam,
  ]);
});

test('a draft lists those who lost their position, then others without one, then holders', () => {
  const copy = runEdit(dataset, copyAsDraft, { organizationId: ORGANIZATION_ID });
  const [, draftManager] = listSubtree(resolveTree(copy.dataset, copy.draftId), null);
  const edited = runEdit(copy.dataset, updatePosition, { positionId: draftManager.id, assignment: { type: 'open' } });

  const candidates = listCandidates(resolveDataset(edited.dataset), copy.draftId, '');

  expect(candidates.map(({ person }) => person)).toEqual([mei, sam, amara]);
});
