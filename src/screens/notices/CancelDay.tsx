import { useNavigation } from '@react-navigation/native'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatEntryDetail } from '../../components/calendar/useFormatEntryDetail'
import InputText from '../../components/forms/InputText'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import { useLocalNow } from '../../components/hooks/useLocalNow'
import ButtonAction from '../../components/kit/ButtonAction'
import CardRows from '../../components/kit/CardRows'
import RowCheckbox from '../../components/kit/RowCheckbox'
import Segments from '../../components/kit/Segments'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { useAnnounceCancellation } from '../../components/notices/useAnnounceCancellation'
import { useCancelDay } from '../../components/notices/useCancelDay'
import { MAX_CANCEL_REASON_LENGTH } from '../../domain/limits'
import {
  CANCEL_DAYS,
  isCheckedByDefault,
  listCancelableEntries,
} from '../../domain/notices/cancelDay'
import { joinDetails } from '../../domain/text'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { cancelEvents } from '../../redux/calendar/calendarThunks'
import { selectLedDenIds } from '../../redux/dens/denSelectors'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'

export default function CancelDay(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const announceCancellation = useAnnounceCancellation()
  const formatEntryDetail = useFormatEntryDetail()
  const now = useLocalNow()
  const allEntries = useAppSelector(selectCalendarEntries)
  const membership = useAppSelector(selectActiveMembership)
  const ledDenIds = useAppSelector((state) => selectLedDenIds(state, now.date))
  const [day, setDay] = useState(useCancelDay() ?? 'today')
  const [choices, setChoices] = useState<Record<string, boolean>>({})
  const [reason, setReason] = useState('')
  const disableDiscardGuard = useDiscardGuard(reason !== '')
  const entries = listCancelableEntries(allEntries, day, now)
  const checkedIds = entries
    .filter((entry) => choices[entry.id] ?? isCheckedByDefault(entry, ledDenIds))
    .map(({ id }) => id)

  function cancelCheckedEvents(): void {
    const events = checkedIds.flatMap((id) => selectRecord(store.getState(), 'event', id) ?? [])
    dispatch(cancelEvents(events, reason.trim()))
    disableDiscardGuard()
    navigation.goBack()
    announceCancellation(checkedIds)
  }

  return (
    <ScreenLayout
      footer={
        entries.length > 0 && (
          <ButtonAction
            flexGrow
            isDisabled={checkedIds.length === 0}
            label={t('notices.cancelDay.action', { count: checkedIds.length })}
            onPress={cancelCheckedEvents}
            variant="danger"
          />
        )
      }
      leading="close"
      offlineMessage={membership && t('notices.cancelDay.offline')}
      segments={
        <Segments
          onChange={setDay}
          options={CANCEL_DAYS.map((value) => ({ label: t(`common.${value}`), value }))}
          value={day}
        />
      }
      title={t(`notices.cancelDay.titles.${day}`)}>
      <ScreenScroll>
        {entries.length === 0 ? (
          <StateMessage
            icon={CalendarCheck}
            {...t('notices.cancelDay.empty', { returnObjects: true })}
          />
        ) : (
          <>
            <CardRows>
              {entries.map((entry) => (
                <RowCheckbox
                  detail={joinDetails(formatEntryDetail(entry), entry.location)}
                  isChecked={checkedIds.includes(entry.id)}
                  key={entry.id}
                  onChange={(isChecked) => setChoices({ ...choices, [entry.id]: isChecked })}
                  title={entry.title}
                />
              ))}
            </CardRows>
            <InputText
              hint={t(membership ? 'notices.cancelDay.hint' : 'notices.cancelDay.hintWithoutPack')}
              label={t('calendar.cancel.reason')}
              maxLength={MAX_CANCEL_REASON_LENGTH}
              multiline
              onChangeText={setReason}
              placeholder={t('calendar.cancel.reasonPlaceholder')}
              value={reason}
            />
          </>
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
