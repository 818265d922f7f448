import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import type { AppThunk } from '../../redux/types'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'
import { useAccountGate } from './useAccountGate'

type Props = {
  canSubmit: boolean
  children: React.ReactNode
  isDestructive?: boolean
  isDirty: boolean
  onClose: CloseSheet<boolean>
  request: AppThunk<Promise<void>>
  submitLabel: string
  title: string
}

/** A form sheet whose button dispatches `request`. It closes with true once that succeeds. */
export default function ModalRequestForm(props: Props): React.ReactElement {
  const { canSubmit, isDestructive, onClose, request, submitLabel, ...formProps } = props
  const dispatch = useAppDispatch()
  const { requireAdult } = useAccountGate()
  const { errorMessage, isPending, runRequest } = useRequest()
  const isOffline = useAppSelector(selectIsOffline)

  async function submitForm(): Promise<void> {
    if (await requireAdult()) {
      await dispatch(request)
      onClose(true)
    }
  }

  return (
    <ModalForm
      {...formProps}
      footer={
        <>
          <BannerError message={errorMessage} />
          <ButtonAction
            isDisabled={!canSubmit || isOffline}
            isLoading={isPending}
            label={submitLabel}
            onPress={() => runRequest(submitForm)}
            variant={isDestructive ? 'danger' : 'primary'}
          />
        </>
      }
      onDismiss={onClose}
    />
  )
}
