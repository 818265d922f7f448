import type { Scout } from '../../generated/api'
import { normalizeText } from '../text'

const LETTER = /\p{L}/u
const NAME_SUFFIX = /[, ]+(jr|sr|ii|iii|iv)\.?(?=,|$)/gi

/** Exists only while an import is parsed. `lastName` is never stored. */
export type FullName = { firstName: string; lastName: string }
type ScoutName = Pick<Scout, 'firstName' | 'lastInitial'>

/** Trims `text`, reduces each run of whitespace to one space and composes accents. */
export function collapseWhitespace(text: string): string {
  return text
    .replace(/[\s\u200b]+/g, ' ')
    .trim()
    .normalize('NFC')
}

/** Returns the first letter of `lastName` as one uppercase code point, or '' if it has none. */
export function getInitial(lastName: string): string {
  const letter = LETTER.exec(lastName.normalize('NFC'))?.[0] ?? ''
  // Uppercasing can lengthen a letter: "ß" becomes "SS".
  return [...letter.toUpperCase()][0] ?? ''
}

/** Splits "First Last" or "Last, First", without a suffix such as "Jr.". */
export function splitFullName(text: string): FullName {
  const [beforeComma = '', afterComma = ''] = text.replace(NAME_SUFFIX, '').split(/ ?, ?/)
  if (afterComma !== '' && !isInitial(afterComma)) {
    return { firstName: afterComma, lastName: beforeComma }
  }
  const [firstName = '', ...otherWords] = beforeComma.split(' ')
  return { firstName, lastName: afterComma || otherWords.join(' ') }
}

/** True for "R" and "R.". */
export function isInitial(text: string): boolean {
  return [...text.replace(/\.$/, '')].length === 1 && LETTER.test(text)
}

/** "Ava R." */
export function formatScoutName({ firstName, lastInitial }: ScoutName): string {
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName
}

/** Returns the key under which "José Á" and "jose A" are equal. It is not unique to one scout. */
export function getNameKey(name: ScoutName): string {
  return normalizeText(`${name.firstName} ${name.lastInitial}`)
}
