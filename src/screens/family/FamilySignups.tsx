import { useTranslation } from 'react-i18next'

import ScreenLayout from '../../components/layout/ScreenLayout'
import ListSignups from '../../components/signups/ListSignups'
import RowFamilySheet from '../../components/signups/RowFamilySheet'
import { selectHouseholdEntries } from '../../redux/calendar/calendarSelectors'
import { selectFeedSheetsByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'

export default function FamilySignups(): React.ReactElement {
  const { t } = useTranslation()
  const events = useAppSelector(selectHouseholdEntries)
  const sheetsByEventId = useAppSelector(selectFeedSheetsByEventId)
  return (
    <ScreenLayout
      offlineMessage={t('responses.claim.offline')}
      title={t('responses.signups.title')}>
      <ListSignups
        emptyMessage={t('responses.signups.emptyParentMessage')}
        events={events}
        renderRow={(sheet) => <RowFamilySheet sheet={sheet} />}
        sheetsByEventId={sheetsByEventId}
      />
    </ScreenLayout>
  )
}
