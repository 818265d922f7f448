import type { EventType } from '../../generated/api'

// The first match wins.
const TYPE_PATTERNS: [EventType, RegExp][] = [
  [
    'other',
    /^no\b|\b(committee|leaders?|planning|roundtable|training|deadline|due|registration)\b/i,
  ],
  ['derby', /\b(derby|pinewood|regatta|raingutter|cubmobile)\b/i],
  ['den_meeting', /\bden (meeting|mtg)s?\b/i],
  [
    'pack_night',
    /\bpack (\d+ )?(meeting|mtg|night)|\bblue ?(and|&) ?gold|\bcross-?over|\bbridging/i,
  ],
  ['other', /\bday camp\b/i],
  [
    'campout',
    /\b(camp[ -]?out|camping|camporee|cabin|overnight(er)?|sleepover|lock-in)\b|\bcamp$/i,
  ],
  ['den_meeting', /\b(den|lions?|tigers?|wolf|wolves|bears?|webelos|arrow of light|aol)\b/i],
]

export function guessEventType(title: string): EventType {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? 'other'
}
