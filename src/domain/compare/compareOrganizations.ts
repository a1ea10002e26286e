import type { Dataset } from '../records/dataset';
import { listSubtree } from '../records/positionTree';
import { hasSameContent } from '../records/recordContent';
import { getTree, resolveDataset, type PeopleById } from '../records/resolveDataset';
import type { Organization } from '../records/schemas';
import { listChanges, type Change, type MatchedTrees } from './listChanges';
import { matchPositions } from './matchPositions';
import { listPersonEffects, type PersonEffect } from './personEffects';

/** How `organization`, whose tree is `after`, differs from `baseline`, whose tree is `before`. */
export interface Comparison extends MatchedTrees {
  baseline: Organization;
  organization: Organization;
  people: PeopleById;
  changes: readonly Change[];
  personEffects: readonly PersonEffect[];
  /** True if there are no `changes`, and formatting, notes and sibling order are the same too. */
  isIdentical: boolean;
}

function hasSameUnlistedFields({ before, after, counterparts }: MatchedTrees): boolean {
  const beforePositions = listSubtree(before, null);
  return listSubtree(after, null).every(({ id, notes, style }, index) => {
    const counterpart = counterparts.get(id);
    if (!counterpart || counterpart !== beforePositions[index]) return false;
    return counterpart.notes === notes && hasSameContent(counterpart.style, style);
  });
}

/** Returns `undefined` if either organization is deleted. */
export function compareOrganizations(
  dataset: Dataset,
  { baselineId, organizationId }: { baselineId: string; organizationId: string },
): Comparison | undefined {
  const resolved = resolveDataset(dataset);
  const baseline = resolved.organizations.get(baselineId);
  const organization = resolved.organizations.get(organizationId);
  if (!baseline || !organization) return undefined;
  const before = getTree(resolved, baselineId);
  const after = getTree(resolved, organizationId);
  const trees = { before, after, counterparts: matchPositions(dataset, before, after) };
  const changes = listChanges(trees);
  return {
    ...trees,
    baseline,
    organization,
    people: resolved.people,
    changes,
    personEffects: listPersonEffects(trees, resolved.people),
    isIdentical: changes.length === 0 && hasSameUnlistedFields(trees),
  };
}
