import ArrowRight from 'lucide-react-native/icons/arrow-right'
import UserPlus from 'lucide-react-native/icons/user-plus'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'

import type { RosterMatch } from '../../domain/scouts/matchRoster'
import { formatScoutName } from '../../domain/scouts/names'
import { formatDen } from '../dens/denDisplay'
import RowCheckbox from '../kit/RowCheckbox'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import { useShowActions } from '../sheets/useShowActions'

export type RosterDecision = 'add' | 'move' | 'omit'

type Props = {
  decision: RosterDecision | undefined
  match: RosterMatch
  onChange: (decision: RosterDecision) => void
}

export default function RowRosterMatch(props: Props): React.ReactElement {
  const { decision, match, onChange } = props
  const { draft, scout, status } = match
  const { t } = useTranslation()
  const showActions = useShowActions()
  const name = formatScoutName(draft)
  if (!scout) {
    return (
      <RowCheckbox
        detail={formatDen(draft.den)}
        isChecked={decision === 'add'}
        onChange={(isChecked) => onChange(isChecked ? 'add' : 'omit')}
        title={name}
      />
    )
  }
  if (status === 'existing') {
    return <RowItem detail={formatDen(scout.den)} title={name} titleColor="textMuted" />
  }
  const values = { den: formatDen(draft.den), name, rosterDen: formatDen(scout.den) }

  function showDecisions(): void {
    showActions(t('scouts.import.question', values), [
      {
        icon: ArrowRight,
        label: t('scouts.import.sameScout', values),
        onPress: () => onChange('move'),
      },
      { icon: UserPlus, label: t('scouts.import.addAsNew'), onPress: () => onChange('add') },
      { icon: X, label: t('scouts.import.omit'), onPress: () => onChange('omit'), tone: 'neutral' },
    ])
  }

  return (
    <RowItem
      detail={t('scouts.import.denConflict', values)}
      onPress={showDecisions}
      title={name}
      trailing={
        <Tag
          label={t(`scouts.import.decisions.${decision ?? 'undecided'}`)}
          tone={decision ? 'primary' : 'warning'}
        />
      }
    />
  )
}
