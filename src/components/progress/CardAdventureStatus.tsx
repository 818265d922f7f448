import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'

import type { Advancement } from '../../domain/progress/advancements'
import type { AdventureStatus, DenYear } from '../../domain/progress/denYear'
import { listOpenWork } from '../../domain/progress/makeUps'
import { listRequirements } from '../../domain/progress/requirements'
import { hasCompleted, hasRequirement } from '../../domain/progress/scoutProgress'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectRecordsBy } from '../../redux/planning/planningSelectors'
import {
  markAdventuresFinished,
  removeCredits,
  removeDenAdventure,
} from '../../redux/progress/progressThunks'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import { useConfirm } from '../sheets/useConfirm'
import { getAdventureIcon } from './progressDisplay'
import TileAdventure from './TileAdventure'

type Props = { adventure: Advancement; denYear: DenYear; status: AdventureStatus }

/** A den's status in an adventure, with the actions that change it without a meeting. */
export default function CardAdventureStatus(props: Props): React.ReactElement {
  const { adventure, denYear, status } = props
  const { den, scouts } = denYear
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const today = useToday()
  const choice = useAppSelector((state) =>
    selectRecordsBy(state, 'denAdventure', 'denId', den.id).find(
      ({ adventureId }) => adventureId === adventure.id,
    ),
  )
  const denRequirements = listRequirements(adventure).filter(({ isAtHome }) => !isAtHome)
  // Scouts who were added after the den finished the adventure have no credit for it.
  const isUncredited =
    scouts.length > 0 &&
    denRequirements.some(
      (requirement) => !scouts.some((progress) => hasRequirement(progress, requirement)),
    )
  const canFinish = denRequirements.length > 0 && (status !== 'done' || isUncredited)
  const counts = {
    total: scouts.length,
    value: scouts.filter((progress) => hasCompleted(progress, adventure.id)).length,
  }

  function formatStatus(): string {
    if (status === 'planned' && denRequirements.length === 0) {
      return t('adventures.atHome')
    }
    return status === 'done' && listOpenWork(scouts, [], [adventure]).atHome.length > 0
      ? t('progress.adventure.doneExceptAtHome')
      : t(`progress.statuses.${status}`)
  }

  async function confirmFinished(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('progress.adventure.finishConfirm'),
      icon: CircleCheck,
      message: t('progress.adventure.finishMessage'),
      title: t('progress.adventure.finishTitle', { name: adventure.name }),
    })
    if (isConfirmed) {
      dispatch(markAdventuresFinished(den.id, [adventure.id], today))
    }
  }

  async function confirmUnfinished(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('progress.adventure.unfinish'),
      icon: CircleCheck,
      isDestructive: true,
      message: t('progress.adventure.unfinishMessage'),
      title: t('progress.adventure.unfinishTitle', { name: adventure.name }),
    })
    if (isConfirmed) {
      dispatch(
        removeCredits(
          scouts.map(({ scout }) => scout.id),
          denRequirements,
        ),
      )
      dispatch(removeDenAdventure(den.id, adventure.id))
    }
  }

  return (
    <Card isRaised>
      <Row gap={14}>
        <TileAdventure icon={getAdventureIcon(adventure)} size={46} status={status} />
        <TextPair
          detail={scouts.length > 0 ? t('progress.adventure.earnedCount', counts) : undefined}
          title={formatStatus()}
        />
      </Row>
      {canFinish && (
        <ButtonAction
          isCompact
          label={t(
            status === 'done' ? 'progress.adventure.creditDen' : 'progress.adventure.finish',
          )}
          onPress={confirmFinished}
          variant="tonal"
        />
      )}
      {choice?.isFinished && (
        <ButtonAction
          isCompact
          label={t('progress.adventure.unfinish')}
          onPress={confirmUnfinished}
          variant="plain"
        />
      )}
      {choice && status === 'undated' && (
        <ButtonAction
          isCompact
          label={t('progress.electives.remove')}
          onPress={() => dispatch(removeDenAdventure(den.id, adventure.id))}
          variant="plain"
        />
      )}
    </Card>
  )
}
