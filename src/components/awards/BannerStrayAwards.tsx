import Award from 'lucide-react-native/icons/award'
import { useTranslation } from 'react-i18next'

import { findStrayAwards } from '../../domain/awards/strayAwards'
import type { Event } from '../../generated/api'
import { moveStrayAwards } from '../../redux/awards/awardMoves'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectTables } from '../../redux/planning/planningSelectors'
import BannerNotice from '../kit/BannerNotice'

type Props = { event: Event; onMoved?: (targetId: string) => void }

/** Offers to move a pack night's awards from its meeting without blocks into its plan. */
export default function BannerStrayAwards(props: Props): React.ReactElement | null {
  const { event, onMoved } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const count = useAppSelector(
    (state) => findStrayAwards(selectTables(state), event)?.awards.length,
  )
  if (count === undefined) {
    return null
  }

  function moveAwards(): void {
    const targetId = dispatch(moveStrayAwards(event))
    if (targetId) {
      onMoved?.(targetId)
    }
  }

  return (
    <BannerNotice
      action={{ label: t('awards.stray.action', { count }), onPress: moveAwards }}
      icon={Award}
      message={t('awards.stray.offer', { count })}
    />
  )
}
