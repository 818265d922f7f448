import Scissors from 'lucide-react-native/icons/scissors'
import { useTranslation } from 'react-i18next'

import { sumBy } from '../../domain/collections'
import { applyCuts, proposeCuts } from '../../domain/live/catchUp'
import type { LiveSession } from '../../domain/live/liveRun'
import { addMinutes } from '../../domain/time/localTime'
import { useAppDispatch } from '../../redux/hooks'
import { updateRun } from '../../redux/live/liveThunks'
import { useClockFormat } from '../hooks/useClockFormat'
import BannerNotice from '../kit/BannerNotice'
import { formatDuration } from '../kit/formatDuration'
import { useConfirm } from '../sheets/useConfirm'
import { useProjection } from './useProjection'

type Props = { session: LiveSession }

export default function BannerCatchUp(props: Props): React.ReactElement | null {
  const { session } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const { formatShortTime } = useClockFormat()
  const { endTime } = useProjection(session)
  const cuts = proposeCuts(session.run, Date.now())
  const [firstCut] = cuts
  if (!firstCut) {
    return null
  }
  const minutes = sumBy(cuts, (cut) => cut.minutes)
  const time = formatShortTime(addMinutes(endTime, -minutes))

  function confirmCuts(): Promise<boolean | undefined> {
    const lines = cuts.map((cut) =>
      t('live.catchUp.cut', { duration: formatDuration(cut.minutes), title: cut.block.title }),
    )
    return confirm({
      confirmLabel: t('live.catchUp.confirm'),
      icon: Scissors,
      message: [...lines, '', t('live.catchUp.scope')].join('\n'),
      title: t('live.catchUp.title', { time }),
    })
  }

  async function applyProposal(): Promise<void> {
    // The banner already names a single cut.
    if (cuts.length === 1 || (await confirmCuts())) {
      dispatch(updateRun((run) => applyCuts(run, cuts)))
    }
  }

  return (
    <BannerNotice
      action={{ label: t('live.catchUp.action'), onPress: applyProposal }}
      message={t('live.catchUp.proposal', {
        count: cuts.length,
        duration: formatDuration(minutes),
        time,
        title: firstCut.block.title,
      })}
    />
  )
}
