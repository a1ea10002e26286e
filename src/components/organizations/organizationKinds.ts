import { organizationKindSchema, type OrganizationKind } from '../../domain/records/schemas';
import type { Tone } from '../../styles/theme';
import type { IconName } from '../common/Icon';

export const ORGANIZATION_KINDS = organizationKindSchema.options;

export const KIND_DISPLAY: Record<
  OrganizationKind,
  { label: string; description: string; icon: IconName; tone: Tone }
> = {
  standard: { label: 'Standard', description: 'A company, department or team', icon: 'domain', tone: 'accent' },
  temporary: {
    label: 'Temporary',
    description: 'A task group or an event team',
    icon: 'calendar-clock-outline',
    tone: 'info',
  },
  draft: { label: 'Draft', description: 'A reorganization to try out', icon: 'pencil-ruler-outline', tone: 'draft' },
};
