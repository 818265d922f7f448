import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_NAME_LENGTH } from '../../domain/limits'
import { saveDisplayName } from '../../redux/account/sessionThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectUser } from '../../redux/session/sessionSlice'
import FieldText from '../forms/FieldText'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'

type Props = { onClose: () => void }

export default function ModalDisplayName(props: Props): React.ReactElement {
  const { onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const user = useAppSelector(selectUser)
  const { errorMessage, isPending, runRequest } = useRequest()
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { displayName: user?.displayName ?? '' },
  })

  const submitForm = handleSubmit(({ displayName }) =>
    runRequest(async () => {
      await dispatch(saveDisplayName(displayName.trim()))
      onClose()
    }),
  )

  return (
    <ModalForm
      footer={<ButtonAction isLoading={isPending} label={t('common.save')} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('account.displayName.title')}>
      <FieldText
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        control={control}
        hint={t('account.displayName.hint')}
        label={t('account.displayName.label')}
        maxLength={MAX_NAME_LENGTH}
        name="displayName"
        onSubmitEditing={() => submitForm()}
        requiredMessage={t('account.displayName.required')}
        returnKeyType="done"
      />
      <BannerError message={errorMessage} />
    </ModalForm>
  )
}
