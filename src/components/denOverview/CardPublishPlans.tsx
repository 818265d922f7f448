import Send from 'lucide-react-native/icons/send'
import { useTranslation } from 'react-i18next'

import { isUpcomingMeeting } from '../../domain/meetings/meeting'
import type { DenYear } from '../../domain/progress/denYear'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { publishMeetings } from '../../redux/meetings/publishThunks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import { useToday } from '../hooks/useToday'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useConfirm } from '../sheets/useConfirm'

type Props = { denYear: DenYear }

/** Publishes the drafts on all of the den's upcoming events. */
export default function CardPublishPlans(props: Props): React.ReactElement | null {
  const { den, meetings } = props.denYear
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const today = useToday()
  const hasPack = useAppSelector((state) => selectActivePackId(state) !== null)
  const draftIds = meetings
    .filter((meeting) => isUpcomingMeeting(meeting, today) && !meeting.publishedAt)
    .filter(({ event }) => event?.denIds.includes(den.id) && !event.canceledAt)
    .map(({ id }) => id)
  const count = draftIds.length
  if (!hasPack || count === 0) {
    return null
  }

  async function confirmPublication(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('meetings.publish.confirm'),
      icon: Send,
      message: t('yearPlan.publish.message'),
      title: t('yearPlan.publish.question', { count }),
    })
    if (isConfirmed) {
      dispatch(publishMeetings(draftIds))
    }
  }

  return (
    <CardRows>
      <RowItem
        detail={t('yearPlan.publish.detail', { count })}
        leading={<TileIcon icon={Send} tone="success" />}
        onPress={confirmPublication}
        title={t('yearPlan.publish.title', { count })}
      />
    </CardRows>
  )
}
