import { useTranslation } from 'react-i18next'

import { selectFeedSheetsByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowFamilySheet from './RowFamilySheet'

type Props = { eventId: string; isOpen: boolean }

export default function SectionFamilySheets(props: Props): React.ReactElement | null {
  const { eventId, isOpen } = props
  const { t } = useTranslation()
  const sheets = useAppSelector((state) => selectFeedSheetsByEventId(state).get(eventId))
  return sheets ? (
    <Section title={t('responses.signups.title')}>
      <CardRows>
        {sheets.map((sheet) => (
          <RowFamilySheet isClosed={!isOpen} key={sheet.id} sheet={sheet} />
        ))}
      </CardRows>
    </Section>
  ) : null
}
