import type { LucideIcon } from 'lucide-react-native'
import { useTranslation } from 'react-i18next'

import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import ModalPrompt from './ModalPrompt'
import type { CloseSheet } from './useShowSheet'

export type Question = {
  cancelLabel?: string
  confirmLabel: string
  icon: LucideIcon
  isDestructive?: boolean
  message: string
  /** A request to run on confirming. The sheet shows its spinner, and stays open if it fails. */
  onConfirm?: () => Promise<unknown>
  title: string
}

type Props = Question & { onClose: CloseSheet<boolean> }

export default function ModalQuestion(props: Props): React.ReactElement {
  const { cancelLabel, confirmLabel, icon, isDestructive, message, onClose, onConfirm, title } =
    props
  const { t } = useTranslation()
  const { errorMessage, isPending, runRequest } = useRequest()

  async function confirmAndClose(): Promise<void> {
    await onConfirm?.()
    onClose(true)
  }

  return (
    <ModalPrompt
      footer={
        <>
          <ButtonAction
            isLoading={isPending}
            label={confirmLabel}
            onPress={() => runRequest(confirmAndClose)}
            variant={isDestructive ? 'danger' : 'primary'}
          />
          <ButtonAction
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onClose(false)}
            variant="plain"
          />
        </>
      }
      icon={icon}
      message={message}
      onDismiss={onClose}
      title={title}
      tone={isDestructive ? 'danger' : 'primary'}>
      <BannerError message={errorMessage} />
    </ModalPrompt>
  )
}
