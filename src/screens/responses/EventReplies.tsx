import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Printer from 'lucide-react-native/icons/printer'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useReminderButton } from '../../components/checklists/useReminderButton'
import { useHouseholdForm } from '../../components/households/useHouseholdForm'
import ButtonIcon from '../../components/kit/ButtonIcon'
import Column from '../../components/kit/Column'
import Segments from '../../components/kit/Segments'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ButtonRemindFamilies from '../../components/notifications/ButtonRemindFamilies'
import ListReplies from '../../components/responses/ListReplies'
import { useIsEventOpen } from '../../components/responses/useIsEventOpen'
import {
  filterReplies,
  type HouseholdReply,
  type ReplyStatus,
} from '../../domain/responses/headcount'
import { selectEventColumns } from '../../redux/checklists/checklistSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { selectEventReplies, selectRemindableCount } from '../../redux/responses/responseSelectors'

const SEGMENT_STATUSES = ['yes', 'noReply', 'maybe', 'no'] as const

/** `status` is the first segment shown. It defaults to the first that has a family. */
type Props = StaticScreenProps<{ eventId: string; status?: ReplyStatus }>

/** Who answered what, with the event's checklist. */
export default function EventReplies(props: Props): React.ReactElement {
  const { eventId, status: initialStatus } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { addHousehold } = useHouseholdForm()
  const isOpen = useIsEventOpen(eventId)
  const event = useAppSelector((state) => selectRecord(state, 'event', eventId))
  const replies = useAppSelector((state) => selectEventReplies(state, eventId))
  const columns = useShallowSelector((state) => selectEventColumns(state, eventId))
  const remindableCount = useAppSelector((state) => selectRemindableCount(state, eventId))
  const [status, setStatus] = useState(() => initialStatus ?? findFirstStatus(replies ?? []))
  const goingHouseholds = filterReplies(replies ?? [], 'yes').map(({ household }) => household)
  const reminderButton = useReminderButton(columns, goingHouseholds)
  if (!event || !replies) {
    const textKey = event ? 'responses.replies.unavailable' : 'calendar.missing'
    return <ScreenMissing message={t(`${textKey}.message`)} title={t(`${textKey}.title`)} />
  }
  const isCanceled = event.canceledAt !== null

  async function addFamily(): Promise<void> {
    if (await addHousehold()) {
      setStatus('noReply')
    }
  }

  function renderFooter(): React.ReactNode {
    if (status === 'noReply' && isOpen && remindableCount > 0) {
      return (
        <Column flexGrow>
          <ButtonRemindFamilies eventId={eventId} householdCount={remindableCount} />
        </Column>
      )
    }
    return status === 'yes' && !isCanceled && reminderButton
  }

  const options = SEGMENT_STATUSES.map((value) => ({
    label: t(`responses.replies.segments.${value}`, {
      total: filterReplies(replies, value).length,
    }),
    value,
  }))
  return (
    <ScreenLayout
      actions={
        <>
          <ButtonIcon
            icon={Printer}
            label={t('printing.families.action')}
            onPress={() => navigation.navigate('RepliesPreview', { eventId })}
          />
          <ButtonIcon icon={UserPlus} label={t('households.addLabel')} onPress={addFamily} />
        </>
      }
      footer={renderFooter()}
      segments={<Segments onChange={setStatus} options={options} value={status} />}
      title={event.title}>
      <ListReplies
        columns={columns}
        eventId={eventId}
        isCanceled={isCanceled}
        key={status}
        replies={replies}
        status={status}
      />
    </ScreenLayout>
  )
}

function findFirstStatus(replies: readonly HouseholdReply[]): ReplyStatus {
  return SEGMENT_STATUSES.find((status) => filterReplies(replies, status).length > 0) ?? 'yes'
}
