import { foldText } from '../../../utils/search';

/** What a column holds, judged by its header alone. */
export type HeaderKind =
  'manager' | 'title' | 'fullName' | 'firstName' | 'lastName' | 'department' | 'email' | 'phone' | 'notes' | 'id';

interface HeaderMatch {
  kind: HeaderKind;
  /** Index of the matching pattern. Among columns of one kind, the lowest rank is preferred. */
  rank: number;
}

/**
 * Patterns for normalized headers. The first matching kind applies, so "Manager Email" is a manager column and not an
 * email column.
 */
const HEADER_PATTERNS: readonly (readonly [HeaderKind, readonly RegExp[]])[] = [
  [
    'manager',
    [
      /report(s|ing)?to|managedby|^(line|direct)?(manager|supervisor|boss|parent)(id|name|email)?$/,
      /manager|supervisor(?!y)|superior|^(boss|parent|mgr)|^pid$|^teamlead(er)?$/,
    ],
  ],
  [
    'title',
    [
      /^(job|position|business|post|role|working|employee)title$/,
      /^title$/,
      /^(position|role|job|post|designation)(name|role|profile)?$/,
    ],
  ],
  [
    'fullName',
    [
      /^(employee|worker|person|staff)?(full)?name$/,
      /^(display|preferred|legal|contact)(full)?name$|^lastnamefirstname$/,
      /^(employee|worker|person|incumbent|(post|position)?holder|(staff|team)member)(name)?$/,
    ],
  ],
  ['firstName', [/^(employee|legal)?(first|given|fore)names?$/, /^(first|fname|preferredfirstname)$/]],
  ['lastName', [/^(employee|legal)?(last|family|sur)name$/, /^(last|lname|preferredlastname)$/]],
  [
    'department',
    [
      /^(home)?(department|dept)(name|description)?$/,
      /^(business|org|organi[sz]ation(al)?)?unit(name)?$/,
      /^(division|area|supervisoryorgani[sz]ation)(name)?$/,
      /^(team|group|section)(name)?$/,
    ],
  ],
  ['email', [/^(work|business|company|primary|primarywork)email(address)?$/, /^e?mail(address|id)?$/, /email/]],
  ['phone', [/^(work|business|office)(tele)?phone/, /^(tele)?phone(number)?$|^tel$/, /phone|^mobile|^cell$/]],
  ['notes', [/^(position)?(note|comment|remark)s?$/]],
  [
    'id',
    [
      /^(employee|empl?|worker|staff|person(nel)?|associate|user|position|post|node)?(unique)?(id|number|no|#|ref(erence)?)$/,
    ],
  ],
];

const IDENTIFYING_KINDS: readonly HeaderKind[] = ['title', 'fullName', 'firstName', 'lastName'];

/**
 * Removes case, accents, spaces, punctuation and parenthesized remarks: `E-mail (work)` becomes `email`. The `#` of
 * `Employee #` is kept, because it distinguishes an id from a name.
 */
function normalizeHeader(header: string): string {
  return foldText(header).replace(/\([^()]*\)|[^a-z0-9#]|^#/g, '');
}

function matchHeader(header: string): HeaderMatch | null {
  const normalizedHeader = normalizeHeader(header);
  for (const [kind, patterns] of HEADER_PATTERNS) {
    const rank = patterns.findIndex((pattern) => pattern.test(normalizedHeader));
    if (rank !== -1) return { kind, rank };
  }
  return null;
}

/**
 * Returns the number of distinct header kinds in `cells`, or 0 without a title or name column: values such as "Sales
 * Manager" and "Mobile" match patterns too. A label such as "Department:" belongs to a report's title and is ignored.
 */
export function countHeaderKinds(cells: readonly string[]): number {
  const kinds = new Set(cells.filter((cell) => !cell.endsWith(':')).flatMap((cell) => matchHeader(cell)?.kind ?? []));
  return IDENTIFYING_KINDS.some((kind) => kinds.has(kind)) ? kinds.size : 0;
}

/** Returns the indexes of the `headers` of `kind`, the preferred one first. `null` selects the unrecognized headers. */
export function listColumnsOfKind(headers: readonly string[], kind: HeaderKind | null): number[] {
  return headers
    .map((header, columnIndex) => ({ columnIndex, ...(matchHeader(header) ?? { kind: null, rank: 0 }) }))
    .filter((column) => column.kind === kind)
    .sort((left, right) => left.rank - right.rank)
    .map(({ columnIndex }) => columnIndex);
}
