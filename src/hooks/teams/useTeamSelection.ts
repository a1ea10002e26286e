import { useMemo, useState } from 'react';
import { formatPeopleCount } from '../../domain/people/peopleCount';
import type { PersonName } from '../../domain/records/personName';
import { addTeamMembers, type AddTeamMembersInput } from '../../domain/teams/addTeamMembers';
import { searchTeamCandidates, toAssignment, type TeamCandidate } from '../../domain/teams/teamCandidates';
import { showToast } from '../common/toasts';
import { useBusyTask } from '../common/useBusyTask';
import { useDataset } from '../common/useDataset';
import { useEdits } from '../common/useEdits';
import { useCloseSheet } from '../common/useSheets';

export interface TeamSelection {
  query: string;
  setQuery: (query: string) => void;
  /** The candidates that match `query`, without the lead. */
  matches: readonly TeamCandidate[];
  /** Lists `name` as a candidate and clears the query. */
  createCandidate: (name: PersonName) => TeamCandidate;
  lead: TeamCandidate | null;
  setLead: (lead: TeamCandidate | null) => void;
  memberIds: ReadonlySet<string>;
  toggleMember: (candidate: TeamCandidate) => void;
  /** The number of members, plus one for the lead. */
  selectedCount: number;
  isSaving: boolean;
  /** Adds the lead and the members in one undo step, and closes the sheet. */
  saveTeam: () => void;
}

export function useTeamSelection(target: Pick<AddTeamMembersInput, 'organizationId' | 'parentId'>): TeamSelection {
  const people = useDataset((resolved) => resolved.people);
  const closeSheet = useCloseSheet();
  const { applyEdit } = useEdits();
  const { isBusy, runTask } = useBusyTask();
  const [query, setQuery] = useState('');
  const [newCandidates, setNewCandidates] = useState<readonly TeamCandidate[]>([]);
  const [chosenLead, setChosenLead] = useState<TeamCandidate | null>(null);
  const [chosenMembers, setChosenMembers] = useState<readonly TeamCandidate[]>([]);

  // A sync can delete a chosen person while the sheet is open.
  const isAvailable = ({ id, isNew = false }: TeamCandidate): boolean => isNew || people.has(id);
  const lead = chosenLead && isAvailable(chosenLead) ? chosenLead : null;
  const members = chosenMembers.filter((member) => isAvailable(member) && member.id !== lead?.id);
  const memberIds = new Set(members.map(({ id }) => id));
  const selectedCount = members.length + (lead ? 1 : 0);
  const matches = useMemo(
    () => searchTeamCandidates(people, newCandidates, query).filter(({ id }) => id !== chosenLead?.id),
    [people, newCandidates, query, chosenLead],
  );

  function createCandidate(name: PersonName): TeamCandidate {
    const candidate = { ...name, id: `new-${newCandidates.length}`, jobNote: '', isNew: true };
    setNewCandidates([candidate, ...newCandidates]);
    setQuery('');
    return candidate;
  }

  function setLead(candidate: TeamCandidate | null): void {
    setChosenLead(candidate);
    setQuery('');
  }

  function toggleMember(candidate: TeamCandidate): void {
    const otherMembers = members.filter(({ id }) => id !== candidate.id);
    setChosenMembers(memberIds.has(candidate.id) ? otherMembers : [...otherMembers, candidate]);
  }

  async function saveTeam(): Promise<void> {
    const input = { ...target, lead: lead ? toAssignment(lead) : undefined, members: members.map(toAssignment) };
    const result = await applyEdit(addTeamMembers, input, target.organizationId);
    if (!result.ok) return;
    closeSheet();
    showToast(`${formatPeopleCount(selectedCount)} added`);
  }

  return {
    query,
    setQuery,
    matches,
    createCandidate,
    lead,
    setLead,
    memberIds,
    toggleMember,
    selectedCount,
    isSaving: isBusy,
    saveTeam: () => runTask(saveTeam),
  };
}
