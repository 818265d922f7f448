import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useTranslation } from 'react-i18next'

import { coversEventDates, getDefaultTripTimes } from '../../domain/campouts/campout'
import { buildUpdate } from '../../domain/records/changes'
import type { Campout, Event } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { saveChanges } from '../../redux/planning/planningThunks'
import BannerNotice from '../kit/BannerNotice'

type Props = { campout: Campout; event: Event }

export default function BannerTripDates(props: Props): React.ReactElement | null {
  const { campout, event } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const timeZone = useAppSelector(selectTimeZone)
  if (coversEventDates(campout, event, timeZone)) {
    return null
  }

  function applyEventTimes(): void {
    dispatch(saveChanges([buildUpdate('campout', campout, getDefaultTripTimes(event, timeZone))]))
  }

  return (
    <BannerNotice
      action={{ label: t('campouts.tour.matchEvent'), onPress: applyEventTimes }}
      icon={CalendarClock}
      message={t('campouts.tour.dateMismatch')}
    />
  )
}
