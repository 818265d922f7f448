import CalendarIcon from 'lucide-react-native/icons/calendar'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { moveToDate } from '../../domain/calendar/eventTimes'
import type { Booking } from '../../domain/calendar/locations'
import { findNoMeetingDate } from '../../domain/calendar/noMeetingDates'
import { listRepeatDates, type RepeatRule } from '../../domain/calendar/repeatRule'
import { formatStandaloneDate } from '../../domain/time/formatting'
import type { LocalDate } from '../../domain/time/localTime'
import { selectNoMeetingDates } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { toggleSelection } from '../forms/toggleSelection'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileIcon from '../kit/TileIcon'
import { sheetStyles } from '../sheets/ModalActions'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'
import { useListDateWarnings } from './useListDateWarnings'

type Props = { booking: Booking; onClose: CloseSheet<LocalDate[]>; rule: RepeatRule }

/** Previews a series. Its result is the checked dates after the first. */
export default function ModalRepeatDates(props: Props): React.ReactElement {
  const { booking, onClose, rule } = props
  const { startDate } = booking
  const { t } = useTranslation()
  const listDateWarnings = useListDateWarnings()
  const noMeetingDates = useAppSelector(selectNoMeetingDates)
  const dates = listRepeatDates(startDate, rule)
  const [checkedDates, setCheckedDates] = useState(() =>
    dates.filter((date) => !findNoMeetingDate(noMeetingDates, date)),
  )

  function findWarning(date: LocalDate): string | undefined {
    return listDateWarnings({ ...booking, ...moveToDate(booking, date) })[0]
  }

  return (
    <ModalSheet
      footer={
        <ButtonAction
          label={t('calendar.repeat.save', { count: checkedDates.length + 1 })}
          onPress={() => onClose(checkedDates)}
        />
      }
      onDismiss={onClose}
      title={t('calendar.repeat.review')}>
      <AppText color="textMuted">{t('calendar.repeat.reviewHint')}</AppText>
      <View style={sheetStyles.rows}>
        <RowItem
          detail={findWarning(startDate)}
          leading={<TileIcon icon={CalendarIcon} size={24} />}
          title={formatStandaloneDate(startDate, 'full')}
          trailing={<Tag label={t('calendar.repeat.firstEvent')} />}
        />
        {dates.map((date) => (
          <RowCheckbox
            detail={findWarning(date)}
            isChecked={checkedDates.includes(date)}
            key={date}
            onChange={() => setCheckedDates(toggleSelection(checkedDates, date))}
            title={formatStandaloneDate(date, 'full')}
          />
        ))}
      </View>
    </ModalSheet>
  )
}
