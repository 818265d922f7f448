import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getHouseholdOptionIndexes } from '../../domain/chat/polls'
import type { Poll } from '../../generated/api'
import { castHouseholdBallot } from '../../redux/chat/noticeBoardThunks'
import { useAppDispatch } from '../../redux/hooks'
import { toggleSelection } from '../forms/toggleSelection'
import { useRequest } from '../hooks/useRequest'
import AppText from '../kit/AppText'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import { sheetStyles } from '../sheets/ModalActions'
import ModalForm from '../sheets/ModalForm'
import { formatPollOptions } from './formatPollOptions'

type Props = { householdId: string; name: string; onClose: () => void; poll: Poll }

export default function ModalHouseholdBallot(props: Props): React.ReactElement {
  const { householdId, name, onClose, poll } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { errorMessage, isPending, runRequest } = useRequest()
  const [editedIndexes, setEditedIndexes] = useState<number[]>()
  const optionIndexes = editedIndexes ?? getHouseholdOptionIndexes(poll, householdId)

  async function saveBallot(): Promise<void> {
    await dispatch(castHouseholdBallot(poll.messageId, { householdId, optionIndexes }))
    onClose()
  }

  const footer = (
    <>
      <BannerError message={errorMessage} />
      <ButtonAction
        isLoading={isPending}
        label={t('announcements.poll.household.save')}
        onPress={() => runRequest(saveBallot)}
      />
    </>
  )
  return (
    <ModalForm
      footer={footer}
      isDirty={editedIndexes !== undefined}
      onDismiss={onClose}
      title={name}>
      <AppText color="textMuted">{t('announcements.poll.household.hint')}</AppText>
      <View style={sheetStyles.rows}>
        {formatPollOptions(poll).map((label, index) => (
          <RowCheckbox
            isChecked={optionIndexes.includes(index)}
            key={index}
            onChange={() => setEditedIndexes(toggleSelection(optionIndexes, index))}
            title={label}
          />
        ))}
      </View>
    </ModalForm>
  )
}
