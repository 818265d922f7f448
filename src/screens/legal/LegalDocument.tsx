import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import AppText from '../../components/kit/AppText'
import Card from '../../components/kit/Card'
import CardRows from '../../components/kit/CardRows'
import Column from '../../components/kit/Column'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import RowOperatorContact from '../../components/legal/RowOperatorContact'
import TextLegalSection from '../../components/legal/TextLegalSection'
import { getLegalDocument, type LegalDocumentId } from '../../domain/legal/legalDocuments'
import { formatDate } from '../../domain/time/formatting'

type Props = StaticScreenProps<{ documentId: LegalDocumentId }>

export default function LegalDocument(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const { sections, summary, title, translationNote, updatedOn } = getLegalDocument(
    props.route.params.documentId,
  )
  return (
    <ScreenLayout hasHero title={title}>
      <ScreenScroll>
        <ScreenHero>
          <AppText color="onHeader">{summary}</AppText>
          <AppText color="onHeaderMuted" variant="detail">
            {t('settings.about.updatedOn', { date: formatDate(updatedOn, 'monthDayYear') })}
          </AppText>
          {translationNote && (
            <AppText color="onHeaderMuted" variant="detail">
              {translationNote}
            </AppText>
          )}
        </ScreenHero>
        <Card>
          <Column gap={24}>
            {sections.map((section) => (
              <TextLegalSection key={section.title} section={section} />
            ))}
          </Column>
        </Card>
        <CardRows>
          <RowOperatorContact />
        </CardRows>
      </ScreenScroll>
    </ScreenLayout>
  )
}
