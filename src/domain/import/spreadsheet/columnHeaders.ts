import { foldText } from '../../../utils/search';

/** What a column holds, judged by its header alone. An `excluded` column is never proposed, but the user can map it. */
export type HeaderKind =
  | 'excluded'
  | 'manager'
  | 'title'
  | 'fullName'
  | 'firstName'
  | 'lastName'
  | 'department'
  | 'email'
  | 'phone'
  | 'notes'
  | 'id';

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
  // Managers other than the direct one. Their values resolve just as well, and would give a wrong chart.
  [
    'excluded',
    [
      /dotted|matrix|skiplevel|(manager|supervisor)level\d/,
      /(indirect|secondary|previous|former|hiring|(second|2nd)level|l(evel)?0?[2-9]|managers|^hr)(manager|supervisor)/,
    ],
  ],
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
      /^(job|position|business|post|role|working|employee)title(description)?$/,
      /^title$/,
      /^(position|role|job|post|designation)(name|role|profile)?$/,
    ],
  ],
  [
    'fullName',
    [
      /^(employee|worker|person|staff)?(full)?name$/,
      /^(display|preferred|legal|contact|payroll)(full)?name$|^lastnamefirstname$/,
      /^(employee|worker|person|incumbent|(post|position)?holder|(staff|team)member)(name)?$|^who$/,
    ],
  ],
  ['firstName', [/^(employee|legal(name)?)?(first|given|fore)names?$/, /^(first|fname|preferred(name)?firstname)$/]],
  ['lastName', [/^(employee|legal(name)?)?(last|family|sur)name$/, /^(last|lname|preferred(name)?lastname)$/]],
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

/** Marks an email or phone column whose values must not reach exports and team emails by default. */
const PRIVATE_CONTACT_HEADER = /home|personal|private|recovery|alternat|emergency|next.?of.?kin|spouse/i;

const IDENTIFYING_KINDS: readonly HeaderKind[] = ['title', 'fullName', 'firstName', 'lastName'];

/**
 * Removes case, accents, spaces, punctuation and remarks in brackets: `E-mail (work)` becomes `email`. The `#` of
 * `Employee #` is kept, because it distinguishes an id from a name.
 */
function normalizeHeader(header: string): string {
  return foldText(header).replace(/\([^()]*\)| \[[^[\]]*\]|[^a-z0-9#]|^#/g, '');
}

function matchHeader(header: string): HeaderMatch | null {
  const normalizedHeader = normalizeHeader(header);
  for (const [kind, patterns] of HEADER_PATTERNS) {
    const rank = patterns.findIndex((pattern) => pattern.test(normalizedHeader));
    if (rank === -1) continue;
    const isPrivate = (kind === 'email' || kind === 'phone') && PRIVATE_CONTACT_HEADER.test(header);
    return { kind: isPrivate ? 'excluded' : kind, rank };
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
