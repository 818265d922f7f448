import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Advancement } from '../../domain/progress/advancements'
import type { AdventureRequirement } from '../../domain/progress/requirements'
import { hasRequirement, type ScoutProgress } from '../../domain/progress/scoutProgress'
import ButtonIcon from '../kit/ButtonIcon'
import RowCheckbox from '../kit/RowCheckbox'
import RowWithAction from '../kit/RowWithAction'
import { formatRequirementName } from './progressDisplay'
import RowCredit from './RowCredit'
import type { SetCredit } from './useSetCredit'

type Props = {
  adventure: Advancement
  onSetCredit: SetCredit
  progress: ScoutProgress
  requirements: readonly AdventureRequirement[]
}

/** One checkbox for all that a scout missed of an adventure. It expands to single requirements. */
export default function RowMissedAdventure(props: Props): React.ReactNode {
  const { adventure, onSetCredit, progress, requirements } = props
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const total = requirements.length
  const value = requirements.filter((requirement) => hasRequirement(progress, requirement)).length
  const requirementRows = requirements.map((requirement) => (
    <RowCredit
      detail={formatRequirementName(requirement)}
      key={requirement.id}
      onSetCredit={onSetCredit}
      progress={progress}
      requirement={requirement}
      title={requirement.label}
    />
  ))
  if (total === 1) {
    return requirementRows
  }
  const expandButton = (
    <ButtonIcon
      color="textMuted"
      icon={isExpanded ? ChevronUp : ChevronDown}
      label={t(isExpanded ? 'progress.makeUps.collapse' : 'progress.makeUps.expand', {
        name: adventure.name,
      })}
      onPress={() => setIsExpanded(!isExpanded)}
      size={20}
    />
  )
  return (
    <>
      <RowWithAction action={expandButton}>
        <RowCheckbox
          detail={t('progress.makeUps.madeUpCount', { total, value })}
          isChecked={value === total}
          onChange={(isChecked) => onSetCredit([progress.scout.id], requirements, isChecked)}
          title={adventure.name}
        />
      </RowWithAction>
      {isExpanded && <View style={styles.requirements}>{requirementRows}</View>}
    </>
  )
}

const styles = StyleSheet.create({ requirements: { paddingLeft: 20 } })
