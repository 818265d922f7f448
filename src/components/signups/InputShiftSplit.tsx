import { useTranslation } from 'react-i18next'

import type { EventTimes } from '../../domain/calendar/eventTimes'
import { listDraftShifts } from '../../domain/responses/sheetDraft'
import { calculateShift, listSplitLengths, type ShiftOffsets } from '../../domain/responses/shifts'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import FormField from '../forms/FormField'
import { useClockFormat } from '../hooks/useClockFormat'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import { formatDuration } from '../kit/formatDuration'
import { preventValueBreaks } from '../kit/preventValueBreaks'

type Props = {
  event: EventTimes
  offsets: ShiftOffsets
  onChange: (splitMinutes: number | null) => void
  value: number | null
}

/** Chooses the length of the shifts into which `offsets` is split, and previews them. */
export default function InputShiftSplit(props: Props): React.ReactElement | null {
  const { event, offsets, onChange, value } = props
  const { t } = useTranslation()
  const { formatTimeRange } = useClockFormat()
  const timeZone = useAppSelector(selectTimeZone)
  const lengths = listSplitLengths(offsets)
  if (lengths.length === 0) {
    return null
  }
  const timeRanges = listDraftShifts({ offsets, splitMinutes: value })
    .map((shiftOffsets) => calculateShift(shiftOffsets, event, timeZone))
    .map(({ end, start }) => preventValueBreaks(formatTimeRange(start.time, end.time)))
  const count = timeRanges.length
  const preview = t('signups.shift.preview', { count, times: timeRanges.join(', ') })
  return (
    <FormField hint={count > 1 ? preview : undefined} label={t('signups.shift.split')}>
      <ChipRow flexWrap>
        <Chip
          isSelected={count === 1}
          label={t('signups.shift.single')}
          onPress={() => onChange(null)}
        />
        {lengths.map((minutes) => (
          <Chip
            isSelected={minutes === value}
            key={minutes}
            label={formatDuration(minutes)}
            onPress={() => onChange(minutes)}
          />
        ))}
      </ChipRow>
    </FormField>
  )
}
