export function EmailTeamSheet(_props: { organizationId: string; rootId?: string | null }): null {
  return null;
}
