import content from '../../../content/legal.json'
import { getActiveLanguage } from '../languages/activeLanguage'
import type { LocalDate } from '../time/localTime'
import { SPANISH_DOCUMENTS } from './spanishDocuments'

/** Also the path of the document's page on the server. */
export type LegalDocumentId = keyof typeof content

export type LegalSection = { title: string; paragraphs: string[]; items: string[] }

type LegalDocument = {
  title: string
  summary: string
  translationNote?: string
  updatedOn: LocalDate
  sections: LegalSection[]
}

export function getLegalDocument(documentId: LegalDocumentId): LegalDocument {
  return getActiveLanguage() === 'es' ? SPANISH_DOCUMENTS[documentId] : content[documentId]
}
