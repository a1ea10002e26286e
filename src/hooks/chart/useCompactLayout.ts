import { useSetting } from '../common/useSetting';

/** Returns whether this device shows `organizationId` in the compact layout, and the setter. */
export function useCompactLayout(organizationId: string): [boolean, (isCompact: boolean) => void] {
  const [organizationIds, setOrganizationIds] = useSetting('compactOrganizationIds');

  function setIsCompact(isCompact: boolean): void {
    const otherIds = organizationIds.filter((id) => id !== organizationId);
    setOrganizationIds(isCompact ? [...otherIds, organizationId] : otherIds);
  }

  return [organizationIds.includes(organizationId), setIsCompact];
}
