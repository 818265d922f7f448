import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { confirmAdult } from '../../redux/account/sessionThunks'
import { useAppDispatch } from '../../redux/hooks'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import TextTermsNotice from '../legal/TextTermsNotice'
import ModalPrompt from '../sheets/ModalPrompt'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = { onClose: CloseSheet<boolean> }

export default function ModalAgeGate(props: Props): React.ReactElement {
  const { onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { errorMessage, isPending, runRequest } = useRequest()
  const [isAdult, setIsAdult] = useState(false)

  async function saveConfirmation(): Promise<void> {
    await dispatch(confirmAdult())
    onClose(true)
  }

  return (
    <ModalPrompt
      footer={
        <>
          <ButtonAction
            isDisabled={!isAdult}
            isLoading={isPending}
            label={t('common.continue')}
            onPress={() => runRequest(saveConfirmation)}
          />
          <ButtonAction label={t('common.cancel')} onPress={onClose} variant="plain" />
        </>
      }
      icon={ShieldCheck}
      message={t('account.ageGate.message')}
      onDismiss={onClose}
      title={t('account.ageGate.title')}
      tone="success">
      <RowCheckbox
        isChecked={isAdult}
        isOutlined
        onChange={setIsAdult}
        title={t('account.ageGate.checkbox')}
      />
      <BannerError message={errorMessage} />
      <TextTermsNotice />
    </ModalPrompt>
  )
}
