import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import type { Event } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectRecord, selectRecordsBy } from '../../redux/planning/planningSelectors'
import {
  selectEventIdsWithResponses,
  selectResponseCounts,
} from '../../redux/responses/responseSelectors'
import { useFormatEventTimes } from '../hooks/useFormatEventTimes'
import RowCheckbox from '../kit/RowCheckbox'
import RowItem from '../kit/RowItem'
import TileEventStart from './TileEventStart'

type Props = {
  event: Event
  isChecked: boolean
  kind: 'canceled' | 'removed' | 'restorable'
  onCheck: (isChecked: boolean) => void
}

/** A stored event that the import offers to remove, cancel or restore. */
export default function RowStatusChange(props: Props): React.ReactElement {
  const { event, isChecked, kind, onCheck } = props
  const { t } = useTranslation()
  const formatEventTimes = useFormatEventTimes()
  const hasResponses = useAppSelector((state) => selectEventIdsWithResponses(state).has(event.id))
  const rsvpCount = useAppSelector((state) => selectResponseCounts(state, [event.id]).rsvpCount)
  const hasCampout = useAppSelector((state) => Boolean(selectRecord(state, 'campout', event.id)))
  const sheetCount = useAppSelector(
    (state) => selectRecordsBy(state, 'signupSheet', 'eventId', event.id).length,
  )
  const actions = {
    canceled: 'cancel',
    removed: hasResponses ? 'cancelAnswered' : 'remove',
    restorable: 'restore',
  } as const
  const action = actions[kind]
  return (
    <>
      <RowItem
        detail={joinDetails(
          formatEventTimes(event),
          rsvpCount > 0 && t('responses.rsvpCount', { count: rsvpCount }),
          sheetCount > 0 && t('calendarImport.review.sheets', { count: sheetCount }),
          hasCampout && t('calendarImport.review.campout'),
        )}
        leading={<TileEventStart times={event} type={event.type} />}
        title={event.title}
      />
      <RowCheckbox
        detail={
          action === 'remove' ? undefined : t(`calendarImport.review.actions.${action}.detail`)
        }
        isChecked={isChecked}
        onChange={onCheck}
        title={t(`calendarImport.review.actions.${action}.title`)}
      />
    </>
  )
}
