import { groupByKey } from '../../utils/collections';
import { listHeldPositions } from '../editing/assignment';
import { searchPeople } from '../records/recordSearch';
import type { ResolvedDataset } from '../records/resolveDataset';
import type { Person, Position } from '../records/schemas';

/** In the order in which a draft lists them. `removed` people have a position in the source but none in the draft. */
const MEMBERSHIPS = ['removed', 'absent', 'assigned'] as const;
export type Membership = (typeof MEMBERSHIPS)[number];

export interface Candidate {
  person: Person;
  /** The person's positions in the organization. */
  heldPositions: readonly Position[];
  membership: Membership;
}

/** Lists the people who match `query` alphabetically. In a draft, those without a position come first. */
export function listCandidates(resolved: ResolvedDataset, organizationId: string, query: string): Candidate[] {
  const organization = resolved.organizations.get(organizationId);
  const sourceOrgId = organization?.sourceOrgId;
  const candidates = searchPeople(resolved.people, query).map((person): Candidate => {
    const heldPositions = listHeldPositions(resolved, person.id, organizationId);
    if (heldPositions.length > 0) return { person, heldPositions, membership: 'assigned' };
    const isInSource = !!sourceOrgId && listHeldPositions(resolved, person.id, sourceOrgId).length > 0;
    return { person, heldPositions, membership: isInSource ? 'removed' : 'absent' };
  });
  if (organization?.kind !== 'draft') return candidates;
  const groups = groupByKey(candidates, ({ membership }) => membership);
  return MEMBERSHIPS.flatMap((membership) => groups.get(membership) ?? []);
}
