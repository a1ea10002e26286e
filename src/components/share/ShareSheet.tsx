export function ShareSheet(_props: { organizationId: string; rootId?: string | null }): null {
  return null;
}
