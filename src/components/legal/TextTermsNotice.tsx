import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getLegalDocument, type LegalDocumentId } from '../../domain/legal/legalDocuments'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalLegalDocument from './ModalLegalDocument'

/** Says that continuing accepts the terms, with links to read them. */
export default function TextTermsNotice(): React.ReactElement {
  const { t } = useTranslation()
  const showSheet = useShowSheet()

  function showDocument(documentId: LegalDocumentId): void {
    showSheet((close) => <ModalLegalDocument documentId={documentId} onClose={close} />)
  }

  return (
    <View>
      <AppText align="center" color="textMuted" variant="detail">
        {t('account.ageGate.terms')}
      </AppText>
      <Row flexWrap gap={20} style={layoutStyles.center}>
        <ButtonLink label={getLegalDocument('terms').title} onPress={() => showDocument('terms')} />
        <ButtonLink
          label={getLegalDocument('privacy').title}
          onPress={() => showDocument('privacy')}
        />
      </Row>
    </View>
  )
}
