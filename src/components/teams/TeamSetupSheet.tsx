export function TeamSetupSheet(_props: { organizationId: string }): null {
  return null;
}
