import englishDocuments from '../../../content/legal.json'
import { runInLanguage } from '../../global/translations/i18n'
import { getLegalDocument, type LegalDocumentId } from './legalDocuments'

const DOCUMENT_IDS = Object.keys(englishDocuments) as LegalDocumentId[]

function listNumbers(text: string) {
  return text.match(/\d+/g) ?? []
}

function getStructure(documentId: LegalDocumentId) {
  const { sections, updatedOn } = getLegalDocument(documentId)
  return {
    updatedOn,
    sections: sections.map(({ items, paragraphs }) => ({
      items: items.map(listNumbers),
      paragraphs: paragraphs.map(listNumbers),
    })),
  }
}

test.each(DOCUMENT_IDS)('%s has the same date, paragraphs and numbers in Spanish', (documentId) => {
  expect(runInLanguage('es', () => getStructure(documentId))).toEqual(getStructure(documentId))
})

test.each(DOCUMENT_IDS)('%s says in Spanish that a model translated it', (documentId) => {
  const { translationNote } = runInLanguage('es', () => getLegalDocument(documentId))

  expect(translationNote).toContain('modelo de inteligencia artificial')
})
