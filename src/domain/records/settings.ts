import { z } from 'zod';
import { PAGE_SIZE_NAMES } from '../../config/pageSizes';

/** Preferences of one device. They are not synced. A missing or invalid value becomes its default. */
export const settingsSchema = z.object({
  colorScheme: z.enum(['system', 'light', 'dark']).catch('system'),
  highlightOpen: z.boolean().catch(true),
  pageSize: z.enum(PAGE_SIZE_NAMES).catch('A4'),
  /** The organizations whose chart uses the compact layout. */
  compactOrganizationIds: z.array(z.string()).catch([]),
  isDragHintDismissed: z.boolean().catch(false),
  /** The prefix of each `contactId` from this device. It is created on first use. */
  installationId: z.string().nullable().catch(null),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;
export type ColorSchemePreference = Settings['colorScheme'];
