import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_REQUIREMENTS_PER_BLOCK } from '../../domain/limits'
import type { Advancement } from '../../domain/progress/advancements'
import { listRequirements } from '../../domain/progress/requirements'
import TextFieldError from '../forms/TextFieldError'
import { toggleSelection } from '../forms/toggleSelection'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import { sheetStyles } from '../sheets/ModalActions'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'

/** `requirementIds` and the result are the block's whole list, for all adventures. */
type Props = { adventure: Advancement; onClose: CloseSheet<string[]>; requirementIds: string[] }

export default function ModalRequirements(props: Props): React.ReactElement {
  const { adventure, onClose, requirementIds } = props
  const { t } = useTranslation()
  const [checkedIds, setCheckedIds] = useState(requirementIds)
  const requirements = listRequirements(adventure)
  const limitError =
    checkedIds.length > MAX_REQUIREMENTS_PER_BLOCK
      ? t('preparation.limits.requirements', { limit: MAX_REQUIREMENTS_PER_BLOCK })
      : undefined
  return (
    <ModalForm
      footer={
        <>
          <TextFieldError message={limitError} />
          <ButtonAction
            isDisabled={limitError !== undefined}
            label={t('common.done')}
            onPress={() => onClose(checkedIds)}
          />
        </>
      }
      isDirty={checkedIds !== requirementIds}
      onDismiss={onClose}
      title={adventure.name}>
      <AppText color="textMuted" variant="detail">
        {t('preparation.requirements.hint')}
      </AppText>
      <View style={sheetStyles.rows}>
        {requirements
          .filter(({ isAtHome }) => !isAtHome)
          .map(({ id, label, number }) => (
            <RowCheckbox
              isChecked={checkedIds.includes(id)}
              key={id}
              onChange={() => setCheckedIds(toggleSelection(checkedIds, id))}
              showsFullText
              title={`${number}. ${label}`}
            />
          ))}
      </View>
      {requirements.some(({ isAtHome }) => isAtHome) && (
        <AppText color="textMuted" variant="detail">
          {t('preparation.requirements.atHome')}
        </AppText>
      )}
    </ModalForm>
  )
}
