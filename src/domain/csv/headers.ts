import { normalizeText } from '../text'

/** What a column holds, by what remains of its label without the scout words. Earlier entries take precedence. */
const ROLE_PATTERNS = [
  ['firstName', /^(first(names?)?|givenname|fname|namefirst|nombre(s|pila)?|primernombre)$/],
  [
    'fullName',
    /^((full)?names?(age|attending|den|grade|rank)*|(name)?(first(name)?last|last(name)?first)(names?)?)$/,
  ],
  [
    'fullName',
    /^(member(name)?|who|(awarded|presented)to|earnedby|nombres?(completos?|y?apellidos?)|apellidos?y?nombres?)$/,
  ],
  [
    'lastName',
    /^(last(names?|initial)?|surname|family(name)?|lname|namelast|initial|apellido(s|paterno)?|primerapellido|inicial(apellido)?)$/,
  ],
  ['nickname', /^(nickname|preferred(first)?name|goesby|apodo)$/],
  ['den', /^(current|assigned|new)?dens?$/],
  ['den', /^(den(type|level|rank|grade)|(rank|grade)den)$/],
  ['den', /^(den(assignment|patrol)?|patrol(den)?|subunit)(name)?$|^(nombreden|guarida|patrulla)$/],
  ['denNumber', /^den(number|no|num)$|^numeroden$/],
  ['rank', /^(current)?(rank|level)$|^(rango|nivel)$/],
  ['grade', /^(school|current|fall)?grade(level|school|fall)?(year)?$|^grado(escolar)?$/],
  ['award', /^(itemname|advancements?)$/],
  [
    'award',
    /^(additional|elective|other|required|special)?(award|adventure|achievement|badge|(belt)?loop|pin|recognition|elective)s?(name|earned|due|completed)?$|^rankearned$|^(nombre)?(premio|reconocimiento|aventura|insignia|presilla|avance|logro)s?$/,
  ],
  ['item', /^items?$/],
  ['memberId', /^((bsa|scouting)?memberid|bsa(id|number))$/],
  [
    'other',
    /^(parent|guardian)?(e?mail(address)?|phone(number)?|address|notes?|role|type|position|age|timestamp)$|^(parent|guardian)(first|last)?name$/,
  ],
] as const

export type ColumnRole = (typeof ROLE_PATTERNS)[number][0]

export type Header = {
  index: number
  label: string
  /** The label's letters and digits in lowercase, without filler words. */
  key: string
  role: ColumnRole | undefined
  /** Among columns that could serve one purpose, the lowest value takes precedence. */
  priority: number
  /** True for "Scout's name", and false for "Name", which may be a parent's. */
  namesScout: boolean
  /** 0 for a row's first scout, and 1 for its sibling. */
  scoutIndex: number
}

const MAX_LABEL_LENGTH = 200
const FILLER_WORDS = new Set(
  'and be de del enter for in is la legal of or please su the this what which will'.split(' '),
)
const SCOUT_WORD =
  '(cubscout|scout|cub|child(ren)?|youth|student|kid|son|daughter|attendee|participante?|alumn(oa?|a)|estudiante|recipient|sibling|(nin|hij)(oa?|a))'
// The lookahead keeps the first letter of "surname" and "school".
const SCOUT_PATTERN = new RegExp(`(^first|^1st)?(your)?${SCOUT_WORD}(s(?!ur|ch))?`, 'g')
const MEANINGFUL_NOTE_PATTERN = new RegExp(
  `^\\((first|last|parent|guardian|adult|${SCOUT_WORD})\\)$`,
)
const PLURAL_LABEL_PATTERN =
  /\b(scout|cub|kid|name|recipient|student)(s\b(?!( \w+)? name$)|\(s\))|child\(?ren|earned by|^who\b/i
const ORDINAL_PATTERNS = [/1/, /2nd|2|second|additional|another/, /3rd|3|third/, /4th|4|fourth/]

export const MAX_SCOUTS_PER_ROW = ORDINAL_PATTERNS.length

/** Only whole labels match, so "Date Joined Den" is not a den and "Parent name" is not a name. */
export function parseHeaders(labels: readonly string[]): Header[] {
  const countsByKey = new Map<string, number>()
  return labels.map((label, index) => {
    const header = parseHeader(label, index)
    // A form repeats its questions for each sibling.
    const repeatCount = countsByKey.get(header.key) ?? 0
    countsByKey.set(header.key, repeatCount + 1)
    return { ...header, scoutIndex: header.scoutIndex + repeatCount }
  })
}

export function isNameHeader({ role }: Header): boolean {
  return role === 'firstName' || role === 'fullName'
}

/** True for a label such as "Scouts" or "Name(s)", whose cells may each have several scouts. */
export function isPluralHeader(header: Header | undefined): boolean {
  return PLURAL_LABEL_PATTERN.test(header?.label ?? '')
}

function getHeaderKey(label: string): string {
  return normalizeText(label.slice(0, MAX_LABEL_LENGTH).normalize('NFKC'))
    .replace(/['’\ufffd]s\b|\bif (any|applicable|known).*/g, '')
    .replace(/\([^()]*\)/g, (note) => (MEANINGFUL_NOTE_PATTERN.test(note) ? note : ''))
    .replace(/#\s*$/, 'number')
    .split(/[^a-z0-9]+/)
    .filter((word) => !FILLER_WORDS.has(word))
    .join('')
}

export function parseHeader(label: string, index = 0): Header {
  const key = getHeaderKey(label)
  const unownedKey = key.replace(SCOUT_PATTERN, '')
  const namesScout = unownedKey !== key
  const undatedKey = unownedKey.replace(/\d{4,}/, '')
  const ordinal = ORDINAL_PATTERNS.findIndex((pattern) => pattern.test(undatedKey))
  const topic =
    undatedKey.replace(ORDINAL_PATTERNS[ordinal] ?? /\d$/, '') || (namesScout ? 'name' : '')
  const priority = ROLE_PATTERNS.findIndex(([, pattern]) => pattern.test(topic))
  const scoutIndex = Math.max(ordinal, 0) + Number(key.includes('sibling'))
  return { index, key, label, namesScout, priority, role: ROLE_PATTERNS[priority]?.[0], scoutIndex }
}
