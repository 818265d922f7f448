import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../../components/kit/ButtonAction'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ListSignups from '../../components/signups/ListSignups'
import RowLeaderSheet from '../../components/signups/RowLeaderSheet'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectSheetsByEventId } from '../../redux/responses/responseSelectors'

export default function LeaderSignups(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const events = useAppSelector(selectCalendarEntries)
  const sheetsByEventId = useAppSelector(selectSheetsByEventId)
  return (
    <ScreenLayout title={t('responses.signups.title')}>
      <ListSignups
        emptyAction={
          <ButtonAction
            label={t('responses.signups.openCalendar')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true })}
          />
        }
        emptyMessage={t('responses.signups.emptyLeaderMessage')}
        events={events}
        renderRow={(sheet) => <RowLeaderSheet sheet={sheet} />}
        sheetsByEventId={sheetsByEventId}
      />
    </ScreenLayout>
  )
}
