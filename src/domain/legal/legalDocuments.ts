import content from '../../../content/legal.json'
import type { LocalDate } from '../time/localTime'

/** Also the path of the document's page on the server. */
export type LegalDocumentId = keyof typeof content

export type LegalSection = { title: string; paragraphs: string[]; items: string[] }

type LegalDocument = {
  title: string
  summary: string
  updatedOn: LocalDate
  sections: LegalSection[]
}

export function getLegalDocument(documentId: LegalDocumentId): LegalDocument {
  return content[documentId]
}
