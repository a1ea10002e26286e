import { z } from 'zod';
import { MAX_LENGTH } from '../../config/limits';

// Forms show the messages in this file beside their fields, so they are written for users.

/** Returns true if `email` has an `@` and a dot after it. */
export function isValidEmail(email: string): boolean {
  return email.length <= MAX_LENGTH.email && /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);
}

function defineText(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

const idSchema = z.guid().toLowerCase();
const timestampSchema = z.iso.datetime({ offset: true });
const recordFields = { id: idSchema, updatedAt: timestampSchema, deleted: z.boolean() };

export const hexColorSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i, 'Enter a color such as #2b8a3e.')
  .toLowerCase();

const emailSchema = z.string().trim().refine(isValidEmail, 'Enter an email such as name@example.com.');

export const organizationKindSchema = z.enum(['standard', 'temporary', 'draft']);

export const organizationSchema = z.object({
  ...recordFields,
  name: defineText(MAX_LENGTH.organizationName).min(1, 'Enter a name.'),
  kind: organizationKindSchema,
  sourceOrgId: idSchema.nullable(),
  /** Only on a copy: the `computeTreeChecksum` of its source when it was created or last applied. */
  sourceChecksum: z.hex().max(8).optional(),
  createdAt: timestampSchema,
});

export const positionStyleSchema = z.object({
  fill: hexColorSchema,
  border: hexColorSchema,
  text: hexColorSchema,
  bold: z.boolean(),
  highlightOpen: z.boolean(),
});

export const positionSchema = z.object({
  ...recordFields,
  orgId: idSchema,
  title: defineText(MAX_LENGTH.title).min(1, 'Enter a title.'),
  department: defineText(MAX_LENGTH.department),
  notes: defineText(MAX_LENGTH.notes),
  parentId: idSchema.nullable(),
  sortIndex: z.int(),
  personId: idSchema.nullable(),
  /** The position that this one was copied from when its draft was created. */
  sourcePositionId: idSchema.nullable(),
  style: positionStyleSchema,
  /** View state of one device. Changing it does not change `updatedAt`. */
  collapsed: z.boolean(),
});

/** The fields of a person without the rule that spans two of them, for use with `pick` and `extend`. */
export const personFieldsSchema = z.object({
  ...recordFields,
  firstName: defineText(MAX_LENGTH.personName),
  lastName: defineText(MAX_LENGTH.personName),
  email: emailSchema.nullable(),
  phone: defineText(MAX_LENGTH.phone).nullable(),
  jobNote: defineText(MAX_LENGTH.jobNote),
  /** `<installationId>:<device contact id>`, because device contact ids collide between phones. */
  contactId: z.string().nullable(),
});

export function hasName(person: { firstName: string; lastName: string }): boolean {
  return person.firstName !== '' || person.lastName !== '';
}

export const MISSING_NAME_ISSUE = { path: ['firstName'], message: 'Enter a name.' };

export function hasNameUnlessDeleted(person: { firstName: string; lastName: string; deleted: boolean }): boolean {
  return person.deleted || hasName(person);
}

export const personSchema = personFieldsSchema.refine(hasNameUnlessDeleted, MISSING_NAME_ISSUE);

export type OrganizationKind = z.infer<typeof organizationKindSchema>;
export type Organization = Readonly<z.infer<typeof organizationSchema>>;
export type PositionStyle = Readonly<z.infer<typeof positionStyleSchema>>;
export type Position = Readonly<z.infer<typeof positionSchema>>;
export type Person = Readonly<z.infer<typeof personSchema>>;
export type DatasetRecord = Organization | Position | Person;
