import { useNavigation } from '@react-navigation/native'
import Award from 'lucide-react-native/icons/award'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useTranslation } from 'react-i18next'

import type { AdventureStatus } from '../../domain/progress/denYear'
import { listRequirements } from '../../domain/progress/requirements'
import type { ScoutAdventure, ScoutProgress } from '../../domain/progress/scoutProgress'
import { useAppTheme } from '../../global/theme/theme'
import RowItem, { rowStyles } from '../kit/RowItem'
import TextPair from '../kit/TextPair'
import TouchArea from '../kit/TouchArea'
import { formatScoutStatus, getAdventureIcon } from './progressDisplay'
import RowCredit from './RowCredit'
import TileAdventure from './TileAdventure'
import type { SetCredit } from './useSetCredit'

type Props = {
  entry: ScoutAdventure
  isExpanded: boolean
  /** Completes the adventure without its requirements. */
  onAddAward: () => void
  onSetCredit: SetCredit
  onToggle: () => void
  progress: ScoutProgress
}

/** One scout's adventure, which expands to its requirements. */
export default function RowScoutAdventure(props: Props): React.ReactElement {
  const { entry, isExpanded, onAddAward, onSetCredit, onToggle, progress } = props
  const { adventure, award, completedOn } = entry
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const navigation = useNavigation()
  const Chevron = isExpanded ? ChevronUp : ChevronDown
  const hasOtherWay = adventure.alternative !== undefined || adventure.requirements.length === 0
  return (
    <>
      <TouchArea aria-expanded={isExpanded} onPress={() => onToggle()} style={rowStyles.row}>
        <TileAdventure icon={getAdventureIcon(adventure)} status={getTileStatus(entry)} />
        <TextPair detail={formatScoutStatus(entry)} title={adventure.name} />
        <Chevron color={colors.textMuted} size={20} />
      </TouchArea>
      {isExpanded &&
        listRequirements(adventure).map((requirement) => (
          <RowCredit
            detail={requirement.isAtHome ? t('adventures.atHome') : undefined}
            key={requirement.id}
            onOpenMeeting={(meetingId) => navigation.navigate('MeetingSummary', { meetingId })}
            onSetCredit={onSetCredit}
            progress={progress}
            requirement={requirement}
            title={`${requirement.number}. ${requirement.label}`}
          />
        ))}
      {isExpanded && hasOtherWay && !completedOn && !award && (
        <RowItem
          detail={adventure.alternative ?? t('progress.adventure.range')}
          leading={<Award color={colors.primary} size={24} />}
          onPress={onAddAward}
          title={t('progress.scout.addAward')}
          titleColor="primary"
        />
      )}
    </>
  )
}

function getTileStatus({ completedOn, finishedCount }: ScoutAdventure): AdventureStatus {
  if (completedOn) {
    return 'done'
  }
  return finishedCount > 0 ? 'planned' : 'undated'
}
