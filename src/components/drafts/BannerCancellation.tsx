import { useTranslation } from 'react-i18next'

import { cancelEvent } from '../../redux/calendar/calendarThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectHasChange } from '../../redux/notices/noticeSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'
import ModalCancelEvent from '../calendar/ModalCancelEvent'
import BannerNotice from '../kit/BannerNotice'
import CardRows from '../kit/CardRows'
import RowWhoKnows from '../notices/RowWhoKnows'
import { useShowSheet } from '../sheets/useShowSheet'
import type { DraftForm } from './useDraftForm'

type Props = { eventId: string; form: DraftForm['form'] }

/** Offers to cancel a draft's event on the calendar, and afterwards shows who knows. */
export default function BannerCancellation(props: Props): React.ReactElement | null {
  const { eventId, form } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const event = useAppSelector((state) => selectRecord(state, 'event', eventId))
  const hasChange = useAppSelector((state) => selectHasChange(state, eventId))

  async function requestCancellation(): Promise<void> {
    const reason = await showSheet<string>((close) => (
      <ModalCancelEvent initialReason={form.getValues('reason')} onClose={close} />
    ))
    if (event && reason !== undefined) {
      form.resetField('reason')
      dispatch(cancelEvent(event, reason))
    }
  }

  if (!event?.canceledAt) {
    return (
      <BannerNotice
        action={{ label: t('drafts.notCanceled.action'), onPress: requestCancellation }}
        message={t('drafts.notCanceled.message')}
      />
    )
  }
  return hasChange ? (
    <CardRows>
      <RowWhoKnows eventIds={[eventId]} title={t('notices.title')} />
    </CardRows>
  ) : null
}
