import Mic from 'lucide-react-native/icons/mic'
import { useTranslation } from 'react-i18next'

import type { LiveSession } from '../../domain/live/liveRun'
import { findOwnPart } from '../../domain/live/ownPart'
import { calculateProjectedStart } from '../../domain/live/timing'
import { convertToLocal } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { selectUser } from '../../redux/session/sessionSlice'
import { useClockFormat } from '../hooks/useClockFormat'
import BannerNotice from '../kit/BannerNotice'
import ModalBlockScript from '../meetings/ModalBlockScript'
import { useShowSheet } from '../sheets/useShowSheet'
import { useRunClock } from './useRunClock'

type Props = { session: LiveSession }

/** Tells a follower when the next block that they present starts. */
export default function BannerOwnPart(props: Props): React.ReactElement | null {
  const { session } = props
  const { currentBlock, run } = session
  const { t } = useTranslation()
  const { formatTime } = useClockFormat()
  const showSheet = useShowSheet()
  const timeZone = useAppSelector(selectTimeZone)
  const block = findOwnPart(run, useAppSelector(selectUser)?.displayName ?? '')
  const startTime = useRunClock(session, (now) => {
    const startAt = block ? calculateProjectedStart(run, run.blocks.indexOf(block), now) : now
    return convertToLocal(startAt, timeZone).time
  })
  if (!block) {
    return null
  }

  function showScript(blockId: string): void {
    showSheet((close) => <ModalBlockScript blockId={blockId} onClose={close} />)
  }

  return (
    <BannerNotice
      action={{
        label: t('live.follow.read'),
        onPress: () => showScript(block.id),
      }}
      icon={Mic}
      message={t(block === currentBlock ? 'live.follow.ownPartNow' : 'live.follow.ownPart', {
        time: formatTime(startTime),
        title: block.title,
      })}
      tone={block === currentBlock ? 'warning' : 'primary'}
    />
  )
}
