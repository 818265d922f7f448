import content from '../../../content/safety.json'
import type { LocalDate } from '../time/localTime'

export type SafetyCategory =
  | 'camping'
  | 'emergency'
  | 'firstAid'
  | 'incidents'
  | 'knives'
  | 'safeguarding'
  | 'transport'
  | 'water'
  | 'weather'

export type PhoneId = keyof typeof content.phoneNumbers

export type SafetyItem = { text: string; detail?: string; phoneId?: PhoneId }

/** Numbered steps if `isOrdered`, otherwise rules or signs. */
export type SafetyList = { title: string; isOrdered: boolean; items: SafetyItem[] }

export type SafetySection = {
  /** Stable across releases, so other features can refer to a section by it. */
  id: string
  category: SafetyCategory
  title: string
  summary: string
  /** Search phrases. A phrase matches a query that contains all of its words. */
  keywords: string[]
  /** Search phrases for a threat to life. One match outranks any number of `keywords` matches. */
  urgentKeywords?: string[]
  lists: SafetyList[]
  relatedIds: string[]
  /** `date` is display text, or null for an undated source. */
  sources: { name: string; date: string | null }[]
}

type SafetyReference = {
  compiledOn: LocalDate
  guideUrl: string
  phoneNumbers: Record<PhoneId, string>
  /** In display order, emergencies first. */
  sections: SafetySection[]
}

/** Read it inside functions only: Metro's inline requires then load the content on first use. */
export const SAFETY_REFERENCE = content as SafetyReference

export function getSafetySection(sectionId: string): SafetySection {
  const section = SAFETY_REFERENCE.sections.find(({ id }) => id === sectionId)
  if (!section) {
    throw new Error(`Unknown safety sectionId: ${sectionId}`)
  }
  return section
}
