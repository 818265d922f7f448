import { useTranslation } from 'react-i18next'

import { getLegalDocument, type LegalDocumentId } from '../../domain/legal/legalDocuments'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ModalSheet from '../sheets/ModalSheet'
import TextLegalSection from './TextLegalSection'

type Props = { documentId: LegalDocumentId; onClose: () => void }

/** Shows a document above another sheet, where a screen would open underneath. */
export default function ModalLegalDocument(props: Props): React.ReactElement {
  const { documentId, onClose } = props
  const { t } = useTranslation()
  const { sections, summary, title, translationNote } = getLegalDocument(documentId)
  return (
    <ModalSheet
      footer={<ButtonAction label={t('common.done')} onPress={onClose} variant="tonal" />}
      onDismiss={onClose}
      title={title}>
      <AppText color="textMuted">{summary}</AppText>
      {translationNote && (
        <AppText color="textMuted" variant="detail">
          {translationNote}
        </AppText>
      )}
      {sections.map((section) => (
        <TextLegalSection key={section.title} section={section} />
      ))}
    </ModalSheet>
  )
}
