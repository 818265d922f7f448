import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'

import { convertToEventTimes, type LocalEventTimes } from '../../domain/calendar/eventTimes'
import { calculateShift, getShiftOffsets } from '../../domain/responses/shifts'
import type { Event } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { selectEventSheets } from '../../redux/responses/responseSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import BannerNotice from '../kit/BannerNotice'
import { formatSheetTitle } from './formatShift'

type Props = { event: Event; newTimes: LocalEventTimes }

/** Renders only if `newTimes` changes the clock time of the event's shifts. */
export default function BannerShiftsMove(props: Props): React.ReactElement | null {
  const { event, newTimes } = props
  const { t } = useTranslation()
  const clock = useClockFormat()
  const timeZone = useAppSelector(selectTimeZone)
  const sheets = useAppSelector((state) => selectEventSheets(state, event.id)).filter(
    ({ shift }) => shift !== null,
  )
  const [firstSheet] = sheets
  const offsets = firstSheet && getShiftOffsets(firstSheet)
  if (!offsets || newTimes.isAllDay !== event.isAllDay) {
    return null
  }
  const newShift = calculateShift(offsets, convertToEventTimes(newTimes, timeZone), timeZone)
  if (newShift.start.time === firstSheet.shift?.start.time) {
    return null
  }
  const sheet = formatSheetTitle({ ...firstSheet, shift: newShift }, clock)
  return (
    <BannerNotice
      icon={Clock}
      message={t('signups.shift.movesWithEvent', { count: sheets.length, sheet })}
    />
  )
}
