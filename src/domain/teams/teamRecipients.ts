import { listSubtree, type PositionTree } from '../records/positionTree';
import { sortPeopleByName } from '../records/recordSearch';
import type { PeopleById } from '../records/resolveDataset';
import type { Person } from '../records/schemas';

/** Mail services commonly refuse a message with more recipients. */
export const MAX_RECIPIENT_COUNT = 500;

export interface TeamRecipients {
  holdersWithEmail: readonly Person[];
  holdersWithoutEmail: readonly Person[];
  /** The addresses of `holdersWithEmail`. A shared address is listed once. */
  emails: string[];
}

/** Lists each holder in the subtree of `rootId` once, in alphabetical order. `null` selects the whole organization. */
export function listTeamRecipients(tree: PositionTree, people: PeopleById, rootId: string | null): TeamRecipients {
  const holderIds = new Set(listSubtree(tree, rootId).map(({ personId }) => personId));
  const holders = sortPeopleByName(people).filter(({ id }) => holderIds.has(id));
  const emailsByLowercase = new Map<string, string>();
  for (const { email } of holders) {
    if (email !== null) emailsByLowercase.set(email.toLowerCase(), email);
  }
  return {
    holdersWithEmail: holders.filter(({ email }) => email !== null),
    holdersWithoutEmail: holders.filter(({ email }) => email === null),
    emails: [...emailsByLowercase.values()],
  };
}
