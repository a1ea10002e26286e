export function CompareWithSheet(_props: { organizationId: string }): null {
  return null;
}
