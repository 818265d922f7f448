import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { countUnchecked } from '../../domain/preparation/checklist'
import { joinDetails } from '../../domain/text'
import Chip from '../kit/Chip'
import { useChecklist } from './useChecklist'

type Props = { isSelected: boolean; meeting: ResolvedMeeting; onPress: () => void }

export default function ChipGetReady(props: Props): React.ReactElement {
  const { isSelected, meeting, onPress } = props
  const { t } = useTranslation()
  const { steps, supplies } = useChecklist(meeting)
  const count = meeting.completedAt ? 0 : countUnchecked([...supplies, ...steps])
  const label = joinDetails(t('preparation.title'), count > 0 && String(count))
  return <Chip isSelected={isSelected} label={label} onPress={onPress} />
}
