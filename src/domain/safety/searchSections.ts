import { sortBy } from '../collections'
import { normalizeText } from '../text'
import type { SafetySection } from './safetyReference'

const STOP_WORDS = new Set(
  `a an and are at by can child cub do for got has he help her his how i if in is it kid my of on or our
  scout she someone the their they to was we what with`.split(/\s+/),
)

type IndexEntry = {
  section: SafetySection
  /** The stems of the title and of each keyword, urgent ones included. */
  phrases: string[][]
  urgentPhrases: string[][]
  phraseWords: string[]
  bodyWords: string[]
}

export function buildSearchIndex(sections: readonly SafetySection[]): IndexEntry[] {
  return sections.map((section) => {
    const { keywords, title, urgentKeywords = [] } = section
    const phrases = [title, ...keywords, ...urgentKeywords].map(splitWords)
    const itemTexts = section.lists.flatMap(({ items }) =>
      items.flatMap(({ detail = '', text }) => [text, detail]),
    )
    return {
      section,
      phrases: phrases.map((words) => words.map(getStem)),
      urgentPhrases: urgentKeywords.map((keyword) => splitWords(keyword).map(getStem)),
      phraseWords: phrases.flat(),
      bodyWords: splitWords([section.summary, ...itemTexts].join(' ')),
    }
  })
}

/**
 * Ranks a match of `urgentKeywords` first, then by the number of query terms in complete phrases,
 * then in partial phrases. Ties keep the index order, which puts emergencies first. A query with no
 * terms matches all.
 */
export function searchSections(index: readonly IndexEntry[], query: string): SafetySection[] {
  const terms = splitWords(query).map(getStem)
  const matches = index
    .filter((entry) => isMatch(entry, terms))
    .map(({ phrases, phraseWords, section, urgentPhrases }) => ({
      section,
      isUrgent: countPhraseMatches(terms, urgentPhrases) > 0,
      phraseCount: countPhraseMatches(terms, phrases),
      prefixCount: countPrefixMatches(terms, phraseWords),
    }))
  return sortBy(
    matches,
    ({ isUrgent }) => (isUrgent ? 0 : 1),
    ({ phraseCount }) => -phraseCount,
    ({ prefixCount }) => -prefixCount,
  ).map(({ section }) => section)
}

function isMatch(entry: IndexEntry, terms: string[]): boolean {
  const { bodyWords, phrases, phraseWords } = entry
  return (
    countPhraseMatches(terms, phrases) > 0 ||
    countPrefixMatches(terms, [...phraseWords, ...bodyWords]) === terms.length
  )
}

function countPhraseMatches(terms: string[], phrases: string[][]): number {
  return new Set(phrases.filter((stems) => stems.every((stem) => terms.includes(stem))).flat()).size
}

function countPrefixMatches(terms: string[], words: string[]): number {
  return terms.filter((term) => words.some((word) => word.startsWith(term))).length
}

/** Keeps "cant" distinct from "not": "can't breathe" and "not breathing" need different steps. */
function splitWords(text: string): string[] {
  return normalizeText(text)
    .replace(/['’]s\b|['’]/g, '')
    .replace(/\bcan ?not\b/g, 'cant')
    .replace(/\b(isnt|wont|doesnt)\b/g, 'not')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && !STOP_WORDS.has(word))
}

/** Removes one inflectional suffix, leaving at least three characters. */
function getStem(word: string): string {
  return word.replace(/^(.{3,}?)(ing|ed|es|e|s)$/, '$1')
}
