import { createDataset, type RecordLists } from '../../src/domain/records/dataset';
import { PERSON_DEFAULTS, POSITION_DEFAULTS, SORT_INDEX_STEP } from '../../src/domain/records/defaults';
import { splitFullName } from '../../src/domain/records/personName';
import type { Organization, OrganizationKind, Person, Position } from '../../src/domain/records/schemas';
import { formatTimestamp } from '../../src/domain/records/timestamps';
import { computeTreeChecksum } from '../../src/domain/records/treeChecksum';
import { foldText } from '../../src/utils/search';
import { createRandom } from './random';

const DAY_MS = 24 * 60 * 60 * 1000;
const INDENT_WIDTH = 2;
const ROOT_STYLE = { ...POSITION_DEFAULTS.style, fill: '#1e6b2c', border: '#1e6b2c', text: '#ffffff' };

export interface OrganizationOutline {
  name: string;
  kind: OrganizationKind;
  /** One position a line: `title | holder | department | job note`, indented by two spaces a level. */
  outline: string;
}

/** Builds records from `outlines`. A draft is linked to the first organization, and its positions match by title. */
export function buildOutlineRecords(outlines: readonly OrganizationOutline[], seed: number): RecordLists {
  const { createId } = createRandom(seed);
  const organizations: Organization[] = [];
  const positions: Position[] = [];
  const peopleByName = new Map<string, Person>();

  function getPersonId(fullName: string, jobNote: string, updatedAt: string): string {
    const name = splitFullName(fullName);
    const person = peopleByName.get(fullName) ?? {
      ...PERSON_DEFAULTS,
      ...name,
      id: createId(),
      email: `${foldText(name.firstName).replace(/\W/g, '') || 'contact'}@example.com`,
      phone: `+1 202 555 0${100 + peopleByName.size}`,
      jobNote,
      updatedAt,
      deleted: false,
    };
    peopleByName.set(fullName, person);
    return person.id;
  }

  for (const { name, kind, outline } of outlines) {
    const updatedAt = formatTimestamp(Date.now() - organizations.length ** 3 * DAY_MS);
    const orgId = createId();
    const sourceOrgId = kind === 'draft' ? (organizations[0]?.id ?? null) : null;
    const checksum = sourceOrgId && {
      sourceChecksum: computeTreeChecksum(createDataset({ organizations, positions }), sourceOrgId),
    };
    organizations.push({
      ...checksum,
      id: orgId,
      name,
      kind,
      sourceOrgId,
      createdAt: updatedAt,
      updatedAt,
      deleted: false,
    });

    const ancestors: Position[] = [];
    for (const line of outline.trim().split('\n')) {
      const depth = line.search(/\S/) / INDENT_WIDTH;
      const [title = '', holderName, department, jobNote = ''] = line.split('|').map((cell) => cell.trim());
      const parent = ancestors[depth - 1];
      const position: Position = {
        ...POSITION_DEFAULTS,
        id: createId(),
        orgId,
        title,
        department: department || (parent?.department ?? ''),
        parentId: parent?.id ?? null,
        sortIndex: positions.length * SORT_INDEX_STEP,
        personId: holderName ? getPersonId(holderName, jobNote, updatedAt) : null,
        sourcePositionId: positions.find((other) => other.orgId === sourceOrgId && other.title === title)?.id ?? null,
        style: parent ? POSITION_DEFAULTS.style : ROOT_STYLE,
        updatedAt,
        deleted: false,
      };
      ancestors[depth] = position;
      positions.push(position);
    }
  }
  return { organizations, positions, people: [...peopleByName.values()] };
}
