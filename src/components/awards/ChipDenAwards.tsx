import Check from 'lucide-react-native/icons/check'
import { useContext } from 'react'

import { type DenAwards, listAwardIds } from '../../domain/awards/awardList'
import { joinDetails } from '../../domain/text'
import { selectAreAwardsGiven, selectPresentRecipients } from '../../redux/awards/awardSelectors'
import { useAppSelector } from '../../redux/hooks'
import { formatDen } from '../dens/denDisplay'
import Chip from '../kit/Chip'
import { IsPracticeContext } from './useAwardChecks'

type Props = { group: DenAwards; isSelected: boolean; meetingId: string; onPress: () => void }

/** A den with the number of its scouts who are still waiting, or a checkmark. */
export default function ChipDenAwards(props: Props): React.ReactElement {
  const { group, isSelected, meetingId, onPress } = props
  const isPractice = useContext(IsPracticeContext)
  const pendingCount = useAppSelector(
    (state) =>
      selectPresentRecipients(state, meetingId, group.recipients).filter(
        (recipient) => !selectAreAwardsGiven(state, listAwardIds([recipient]), { isPractice }),
      ).length,
  )
  const isFinished = pendingCount === 0
  return (
    <Chip
      icon={isFinished ? Check : undefined}
      isSelected={isSelected}
      label={joinDetails(formatDen(group.den), !isFinished && String(pendingCount))}
      onPress={onPress}
      tone={isFinished ? 'success' : undefined}
    />
  )
}
