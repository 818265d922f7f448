import type { EventType } from '../../generated/api'

// The first match takes precedence. Each English pattern precedes its Spanish counterpart.
const TYPE_PATTERNS: [EventType, RegExp][] = [
  [
    'other',
    /^no\b|\b(committee|leaders?|planning|roundtable|training|deadline|due|registration)\b/i,
  ],
  ['other', /^sin |\b(comit[eé]|l[ií]der|planificaci|capacitaci|fecha l[ií]mite|inscripci)/i],
  ['derby', /\b(derby|pinewood|regatta|raingutter|cubmobile)\b/i],
  ['den_meeting', /\bden (meeting|mtg)s?\b/i],
  ['den_meeting', /\b(reuni[oó]n|junta) del? den\b/i],
  [
    'pack_night',
    /\bpack (\d+ )?(meeting|mtg|night)|\bblue ?(and|&) ?gold|\bcross-?over|\bbridging/i,
  ],
  ['pack_night', /\b((noche|reuni[oó]n|junta) (\S+ )?del? pack|azul y oro|paso a la tropa)\b/i],
  ['other', /\bday camp\b/i],
  ['other', /\bcampamento (de d[ií]a|diurno)\b/i],
  [
    'campout',
    /\b(camp[ -]?out|camping|camporee|cabin|overnight(er)?|sleepover|lock-in)\b|\bcamp$/i,
  ],
  ['campout', /\b(campamento|acampada|cabaña)\b/i],
  ['den_meeting', /\b(den|lions?|tigers?|wolf|wolves|bears?|webelos|arrow of light|aol)\b/i],
]

export function guessEventType(title: string): EventType {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? 'other'
}
