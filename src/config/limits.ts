/** Maximum length of each text field, in UTF-16 code units. */
export const MAX_LENGTH = {
  organizationName: 80,
  title: 80,
  department: 60,
  notes: 1000,
  personName: 80,
  email: 254,
  phone: 60,
  jobNote: 120,
} as const;

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;
