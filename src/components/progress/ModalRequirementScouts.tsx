import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { AdventureRequirement } from '../../domain/progress/requirements'
import { hasRequirement } from '../../domain/progress/scoutProgress'
import { formatScoutName } from '../../domain/scouts/names'
import { useShallowSelector } from '../../redux/hooks'
import { selectProgressOfScouts } from '../../redux/progress/progressSelectors'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import { sheetStyles } from '../sheets/ModalActions'
import ModalSheet from '../sheets/ModalSheet'
import { formatRequirementName } from './progressDisplay'
import RowCredit from './RowCredit'
import type { SetCredit } from './useSetCredit'

type Props = {
  onClose: () => void
  onSetCredit: SetCredit
  requirement: AdventureRequirement
  scoutIds: readonly string[]
}

/** Checks one requirement for single scouts or for all of them. Each check is saved at once. */
export default function ModalRequirementScouts(props: Props): React.ReactElement {
  const { onClose, onSetCredit, requirement, scoutIds } = props
  const { t } = useTranslation()
  const scouts = useShallowSelector((state) =>
    selectProgressOfScouts(state, scoutIds, requirement.adventure.rank),
  )
  return (
    <ModalSheet
      footer={<ButtonAction label={t('common.done')} onPress={onClose} />}
      onDismiss={onClose}
      title={formatRequirementName(requirement)}>
      <AppText color="textMuted">{requirement.label}</AppText>
      <View style={sheetStyles.rows}>
        <RowCheckbox
          isChecked={scouts.every((progress) => hasRequirement(progress, requirement))}
          onChange={(isChecked) => onSetCredit(scoutIds, [requirement], isChecked)}
          title={t('progress.wholeDen')}
        />
        {scouts.map((progress) => (
          <RowCredit
            key={progress.scout.id}
            onSetCredit={onSetCredit}
            progress={progress}
            requirement={requirement}
            title={formatScoutName(progress.scout)}
          />
        ))}
      </View>
    </ModalSheet>
  )
}
