import { z } from 'zod';
import type { Dataset } from '../records/dataset';
import { resolveDataset } from '../records/resolveDataset';
import { hasName, MISSING_NAME_ISSUE, personFieldsSchema } from '../records/schemas';
import { ChangeSetBuilder } from './ChangeSetBuilder';
import type { EditContext, EditResult } from './edit';

const editableFieldsSchema = personFieldsSchema.pick({
  firstName: true,
  lastName: true,
  email: true,
  phone: true,
  jobNote: true,
});
export type PersonFields = z.infer<typeof editableFieldsSchema>;

const personInputSchema = editableFieldsSchema.refine(hasName);

const blankToNullSchema = z.string().transform((text) => text.trim() || null);

/** Parses the text of the form's inputs into `PersonFields`. A blank email or phone becomes `null`. */
export const personFormSchema = editableFieldsSchema
  .extend({
    email: blankToNullSchema.pipe(editableFieldsSchema.shape.email),
    phone: blankToNullSchema.pipe(editableFieldsSchema.shape.phone),
  })
  .refine(hasName, MISSING_NAME_ISSUE);
export type PersonFormValues = z.input<typeof personFormSchema>;

interface PersonReference {
  personId: string;
}

export function createPerson(
  dataset: Dataset,
  input: PersonFields,
  { now, createId }: EditContext,
): EditResult<PersonReference> {
  const { data: fields } = personInputSchema.safeParse(input);
  if (!fields) return { ok: false, error: 'invalidInput' };
  const personId = createId();
  const builder = new ChangeSetBuilder(dataset, now);
  builder.people.insert({ ...fields, id: personId, contactId: null });
  return { ok: true, changeSet: builder.build(), personId };
}

export function updatePerson(
  dataset: Dataset,
  input: PersonReference & { fields: Partial<PersonFields> },
  { now }: EditContext,
): EditResult {
  const person = resolveDataset(dataset).people.get(input.personId);
  if (!person) return { ok: false, error: 'personNotFound' };
  const { data: fields } = personInputSchema.safeParse({ ...person, ...input.fields });
  if (!fields) return { ok: false, error: 'invalidInput' };
  const builder = new ChangeSetBuilder(dataset, now);
  builder.people.update(person.id, fields);
  return { ok: true, changeSet: builder.build() };
}

/** Writes one tombstone. `resolveDataset` shows the person's positions as open, so an undo fills them again. */
export function deletePerson(dataset: Dataset, { personId }: PersonReference, { now }: EditContext): EditResult {
  if (!resolveDataset(dataset).people.has(personId)) return { ok: false, error: 'personNotFound' };
  const builder = new ChangeSetBuilder(dataset, now);
  builder.people.delete(personId);
  return { ok: true, changeSet: builder.build() };
}
