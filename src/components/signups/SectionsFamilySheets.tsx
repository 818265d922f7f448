import { useTranslation } from 'react-i18next'

import { groupSheets } from '../../domain/responses/sheets'
import { selectFeedSheetsByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowFamilySheet from './RowFamilySheet'

type Props = { eventId: string }

export default function SectionsFamilySheets(props: Props): React.ReactElement[] {
  const { eventId } = props
  const { t } = useTranslation()
  const eventSheets = useAppSelector((state) => selectFeedSheetsByEventId(state).get(eventId))
  return groupSheets(eventSheets ?? []).map(({ item, sheets }) => (
    <Section key={item ?? ''} title={item ?? t('family.helpNeeded')}>
      <CardRows>
        {sheets.map((sheet) => (
          <RowFamilySheet isGrouped={item !== null} key={sheet.id} sheet={sheet} />
        ))}
      </CardRows>
    </Section>
  ))
}
