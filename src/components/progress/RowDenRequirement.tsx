import { useTranslation } from 'react-i18next'

import { sortBy } from '../../domain/collections'
import type { AdventureRequirement } from '../../domain/progress/requirements'
import { hasRequirement, type ScoutProgress } from '../../domain/progress/scoutProgress'
import { getNameKey } from '../../domain/scouts/names'
import { joinDetails } from '../../domain/text'
import RowItem from '../kit/RowItem'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalRequirementScouts from './ModalRequirementScouts'
import type { SetCredit } from './useSetCredit'

type Props = {
  detail: string
  leading: React.ReactNode
  onSetCredit: SetCredit
  requirement: AdventureRequirement
  scouts: readonly ScoutProgress[]
}

/** Counts the scouts who have a requirement, and opens their list. */
export default function RowDenRequirement(props: Props): React.ReactElement {
  const { detail, leading, onSetCredit, requirement } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const scouts = props.scouts.filter(({ rank }) => rank === requirement.adventure.rank)
  const total = scouts.length
  const value = scouts.filter((progress) => hasRequirement(progress, requirement)).length

  function showScouts(): void {
    showSheet((close) => (
      <ModalRequirementScouts
        onClose={close}
        onSetCredit={onSetCredit}
        requirement={requirement}
        scoutIds={sortBy(scouts, ({ scout }) => getNameKey(scout)).map(({ scout }) => scout.id)}
      />
    ))
  }

  return (
    <RowItem
      detail={joinDetails(detail, total > 0 && t('progress.doneCount', { total, value }))}
      leading={leading}
      onPress={total > 0 ? showScouts : undefined}
      showsFullText
      title={requirement.label}
    />
  )
}
