import {
  organizationSchema,
  personFieldsSchema,
  positionSchema,
  positionStyleSchema,
  type DatasetRecord,
} from './schemas';

/** Every record key in sorted order, except the version (`updatedAt`) and the per-device `collapsed`. */
const CONTENT_KEYS = [organizationSchema, positionSchema, positionStyleSchema, personFieldsSchema]
  .flatMap((schema) => Object.keys(schema.shape))
  .filter(isContentKey)
  .sort();

function isContentKey(key: string): boolean {
  return key !== 'updatedAt' && key !== 'collapsed';
}

type Fields = Readonly<Record<string, unknown>>;

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

/** Returns true if two records of one type, or two styles, differ at most in `updatedAt` and `collapsed`. */
export function hasSameContent(left: Fields, right: Fields): boolean {
  for (const key in left) {
    const leftValue = left[key];
    const rightValue = right[key];
    if (leftValue === rightValue || !isContentKey(key)) continue;
    if (!isObject(leftValue) || !isObject(rightValue) || !hasSameContent(leftValue, rightValue)) return false;
  }
  // The only optional key, which the loop skips if `left` lacks it.
  return left.sourceChecksum === right.sourceChecksum;
}

/** Returns the content of `record` as key-sorted JSON, which is identical on every device. */
export function serializeContent(record: DatasetRecord): string {
  return JSON.stringify(record, CONTENT_KEYS);
}

/** Returns `record` with the per-device `collapsed` value of `local`, the version that it replaces. */
export function copyViewState<Item extends DatasetRecord>(record: Item, local: Item): Item {
  return 'collapsed' in local ? { ...record, collapsed: local.collapsed } : record;
}
