import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { convertToLocalTimes } from '../../domain/calendar/eventTimes'
import {
  calculateReplyByDate,
  findReplyByError,
  getDefaultReplyByDate,
} from '../../domain/events/replyByDate'
import { MAX_REPLY_BY_DAYS } from '../../domain/limits'
import { buildUpdate } from '../../domain/records/changes'
import { countDaysBetween } from '../../domain/time/localTime'
import type { Event } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { saveChanges, saveWithUndo } from '../../redux/planning/planningThunks'
import InputDateTime from '../forms/InputDateTime'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import ModalForm from '../sheets/ModalForm'

type Props = { event: Event; onClose: () => void }

export default function ModalReplyBy(props: Props): React.ReactElement {
  const { event, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const today = useToday()
  const timeZone = useAppSelector(selectTimeZone)
  const { startDate } = convertToLocalTimes(event, timeZone)
  const storedDate = calculateReplyByDate(event, timeZone)
  const initialDate = storedDate ?? getDefaultReplyByDate(startDate, today)
  const [date, setDate] = useState(initialDate)
  const replyByDays = countDaysBetween(date, startDate)
  const error = findReplyByError(replyByDays)

  function saveDate(): void {
    dispatch(saveChanges([buildUpdate('event', event, { replyByDays })]))
    onClose()
  }

  function removeDate(): void {
    onClose()
    const change = buildUpdate('event', event, { replyByDays: null })
    dispatch(saveWithUndo([change], t('events.replyBy.removed')))
  }

  return (
    <ModalForm
      action={
        storedDate !== null && (
          <ButtonLink color="danger" label={t('events.remove')} onPress={removeDate} />
        )
      }
      footer={
        <ButtonAction
          isDisabled={error !== undefined}
          label={t('common.save')}
          onPress={saveDate}
        />
      }
      isDirty={date !== initialDate}
      onDismiss={onClose}
      title={t('events.replyBy.title')}>
      <InputDateTime
        date={{ label: t('events.replyBy.label'), onChange: setDate, value: date }}
        error={error && t(`events.replyBy.errors.${error}`, { limit: MAX_REPLY_BY_DAYS })}
      />
      <AppText color="textMuted" variant="detail">
        {t('events.replyBy.hint')}
      </AppText>
    </ModalForm>
  )
}
