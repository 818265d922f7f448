import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { formatDate } from '../../domain/time/formatting'
import { convertToLocal } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectHasChange, selectShownNotice } from '../../redux/notices/noticeSelectors'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import BannerNotice from '../kit/BannerNotice'
import CardRows from '../kit/CardRows'
import BannerCanceled from './BannerCanceled'
import ObserverSeen from './ObserverSeen'
import RowWhoKnows from './RowWhoKnows'

type Props = { event: CalendarEvent; isLeaderView: boolean }

/** An event's cancellation or latest change, and for a leader, how many families know of it. */
export default function SectionEventNotice(props: Props): React.ReactElement {
  const { event, isLeaderView } = props
  const { t } = useTranslation()
  const pack = useAppSelector(selectPackProfile)
  const notice = useAppSelector((state) => selectShownNotice(state, event.id))
  const hasChange = useAppSelector((state) => selectHasChange(state, event.id))
  return (
    <>
      {(event.canceledAt !== null || notice) && (
        <View>
          <BannerCanceled event={event} />
          {notice && notice.kind !== 'canceled' && !event.canceledAt && (
            <BannerNotice
              icon={CalendarClock}
              message={t('notices.changedOn', {
                date: formatDate(convertToLocal(notice.createdAt, pack.timeZone).date),
              })}
              title={t(`notices.kinds.${notice.kind}`)}
            />
          )}
          {notice && <ObserverSeen id={notice.id} packId={pack.id} />}
        </View>
      )}
      {isLeaderView && hasChange && (
        <CardRows>
          <RowWhoKnows eventIds={[event.id]} title={t('notices.title')} />
        </CardRows>
      )}
    </>
  )
}
