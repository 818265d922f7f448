import type { Scout } from '../../generated/api'
import { normalizeText } from '../text'

const LETTER = /\p{L}/u
const PARTICLE =
  /^(al|bin|da|de|del|della|den|der|di|dos|du|el|la|le|los|mac|mc|san|st|ten|ter|van|von)\.? /i
const NAME_SUFFIX = /[, ]{1,3}(jr|sr|ii|iii|iv)\.?(?=,|$)/gi

/** Exists only while an import is parsed. `lastName` is never stored. */
export type FullName = { firstName: string; lastName: string }
export type ScoutName = Pick<Scout, 'firstName' | 'lastInitial'>

/** Returns the first letter of `lastName` as one uppercase code point, or '' if it has none. */
export function getInitial(lastName: string): string {
  const letter = LETTER.exec(lastName.normalize('NFC'))?.[0] ?? ''
  // Uppercasing can lengthen a letter: "ß" becomes "SS".
  return [...letter.toUpperCase()][0] ?? ''
}

/** Removes a suffix such as "Jr.". */
export function removeSuffix(text: string): string {
  return text.replace(NAME_SUFFIX, '')
}

/** True for a last name of several words, such as "de la Cruz". */
export function startsWithParticle(text: string): boolean {
  return PARTICLE.test(text)
}

/** Splits "First Last" or "Last, First", without a suffix or a middle initial. */
export function splitFullName(text: string): FullName {
  const [beforeComma = '', afterComma = ''] = removeSuffix(text).split(/ ?, ?/)
  if (afterComma !== '' && !isInitial(afterComma)) {
    return { firstName: removeMiddleInitials(afterComma), lastName: beforeComma }
  }
  const [firstName = '', ...otherWords] = listNameWords(beforeComma)
  return { firstName, lastName: afterComma || otherWords.join(' ') }
}

/** Reads a first-name cell that may also have a middle initial, or the last name again. */
export function combineNameCells(firstNameCell: string, lastName: string): FullName {
  const [firstWord = '', ...otherWords] = removeSuffix(firstNameCell).split(' ')
  const lastNameKey = normalizeText(removeSuffix(lastName))
  const lastNameIndex = otherWords.findIndex((word, index) =>
    isInitial(lastName)
      ? getInitial(word) === getInitial(lastName)
      : normalizeText(otherWords.slice(index).join(' ')) === lastNameKey,
  )
  const words = [
    firstWord,
    ...(lastNameIndex === -1 ? otherWords : otherWords.slice(0, lastNameIndex)),
  ]
  return { firstName: removeMiddleInitials(words.join(' ')), lastName }
}

/** In "Mary Kate Olsen", splitFullName reads "Kate" as a last name. It may be a first or middle name. */
export function listOtherReadings(text: string): FullName[] {
  const name = removeSuffix(text)
  const [firstWord = '', secondWord = '', ...otherWords] = listNameWords(name)
  const lastName = otherWords.join(' ')
  if (lastName === '' || name.includes(',') || startsWithParticle(`${secondWord} `)) {
    return []
  }
  return [
    { firstName: `${firstWord} ${secondWord}`, lastName },
    { firstName: firstWord, lastName },
  ]
}

/** Returns the first name alone if `firstName` seems to include the last name, or else undefined. */
export function findShorterFirstName({ firstName, lastInitial }: ScoutName): string | undefined {
  const name = firstName.includes(',')
    ? splitFullName(firstName)
    : combineNameCells(firstName, lastInitial)
  return name.firstName !== firstName && name.firstName !== '' ? name.firstName : undefined
}

/** True for names that may be one scout's: "Ben K." and "Benjamin K.", "Mary K." and "Mary Kate O.". */
export function areNamesSimilar(left: ScoutName, right: ScoutName): boolean {
  return isShortForm(left, right) || isShortForm(right, left)
}

function isShortForm(shortName: ScoutName, longName: ScoutName): boolean {
  const shortKey = normalizeText(shortName.firstName)
  const longKey = normalizeText(longName.firstName)
  const initial = normalizeText(shortName.lastInitial)
  const startsAlike = longKey === shortKey || (shortKey.length > 2 && longKey.startsWith(shortKey))
  return (
    (startsAlike && normalizeText(longName.lastInitial).startsWith(initial)) ||
    longKey.startsWith(`${shortKey} ${initial}`)
  )
}

/** Returns the words of "First M. Last" without the middle initials. "T. J." is one word. */
function listNameWords(name: string): string[] {
  const words = name.split(' ')
  const givenWords = words.slice(0, -1)
  if (givenWords.length > 0 && givenWords.every(isInitial)) {
    return [givenWords.join(' '), ...words.slice(-1)]
  }
  return words.filter(
    (word, index) => index === 0 || index === words.length - 1 || !isInitial(word),
  )
}

function removeMiddleInitials(firstName: string): string {
  const words = firstName.split(' ')
  return words.every(isInitial) ? firstName : words.filter((word) => !isInitial(word)).join(' ')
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
