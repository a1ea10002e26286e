export function AddPeopleSheet(_props: { organizationId: string; parentId: string }): null {
  return null;
}
