import { useNavigation } from '@react-navigation/native'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Copy from 'lucide-react-native/icons/copy'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import {
  cancelEvent,
  deleteEventsWithUndo,
  restoreEvent,
} from '../../redux/calendar/calendarThunks'
import { useAppDispatch } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useAnnounceCancellation } from '../notices/useAnnounceCancellation'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalCancelEvent from './ModalCancelEvent'
import { useChooseSeriesScope } from './useChooseSeriesScope'
import { useConfirmEventDeletion } from './useConfirmEventDeletion'

type Props = { event: ResolvedEvent }

export default function SectionEventActions(props: Props): React.ReactElement {
  const { event } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const showSheet = useShowSheet()
  const chooseSeriesScope = useChooseSeriesScope()
  const confirmDeletion = useConfirmEventDeletion()
  const announceCancellation = useAnnounceCancellation()

  async function requestCancellation(): Promise<void> {
    const cancelReason = await showSheet<string>((close) => <ModalCancelEvent onClose={close} />)
    if (cancelReason !== undefined) {
      dispatch(cancelEvent(event.record, cancelReason))
      announceCancellation([event.id])
    }
  }

  function undoCancellation(): void {
    dispatch(restoreEvent(event.record))
    dispatch(toastShown(t('calendar.cancel.restored')))
  }

  async function deleteEvents(): Promise<void> {
    const followingEvents = await chooseSeriesScope(event.record)
    if (!followingEvents) {
      return
    }
    const events = [event.record, ...followingEvents]
    if (await confirmDeletion(events.map(({ id }) => id))) {
      navigation.goBack()
      dispatch(deleteEventsWithUndo(events))
    }
  }

  return (
    <Section title={t('calendar.detail.manage')}>
      <CardRows>
        <RowItem
          leading={<TileIcon icon={Copy} />}
          onPress={() => navigation.navigate('EventEditor', { eventId: event.id, isCopy: true })}
          title={t('common.duplicate')}
          trailing={null}
        />
        {event.canceledAt ? (
          <RowItem
            leading={<TileIcon icon={CalendarCheck} tone="success" />}
            onPress={undoCancellation}
            title={t('calendar.cancel.restore')}
            trailing={null}
          />
        ) : (
          <RowItem
            leading={<TileIcon icon={CalendarX} tone="warning" />}
            onPress={requestCancellation}
            title={t('calendar.cancel.action')}
            trailing={null}
          />
        )}
        <RowItem
          leading={<TileIcon icon={Trash2} tone="danger" />}
          onPress={deleteEvents}
          title={t('calendar.detail.delete')}
          titleColor="danger"
          trailing={null}
        />
      </CardRows>
    </Section>
  )
}
