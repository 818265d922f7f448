import LogIn from 'lucide-react-native/icons/log-in'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import type { Provider } from '../../generated/api'
import { selectUnsavedCount } from '../../redux/account/sessionSelectors'
import { signIn } from '../../redux/account/sessionThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { useRequest } from '../hooks/useRequest'
import AppText from '../kit/AppText'
import BannerError from '../kit/BannerError'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import ModalPrompt from '../sheets/ModalPrompt'
import type { CloseSheet } from '../sheets/useShowSheet'
import ButtonProvider from './ButtonProvider'

const PROVIDERS: Provider[] = Platform.OS === 'ios' ? ['apple', 'google'] : ['google', 'apple']

type Props = { onClose: CloseSheet<boolean> }

export default function ModalSignIn(props: Props): React.ReactElement {
  const { onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const hasUnsentChanges = useAppSelector((state) => selectUnsavedCount(state) > 0)
  const { errorMessage, isPending, runRequest } = useRequest()
  const [chosenProvider, setChosenProvider] = useState<Provider>()

  async function signInWithProvider(provider: Provider): Promise<void> {
    setChosenProvider(provider)
    if (await dispatch(signIn(provider))) {
      onClose(true)
    }
  }

  return (
    <ModalPrompt
      footer={
        <>
          {PROVIDERS.map((provider) => (
            <ButtonProvider
              isLoading={isPending && provider === chosenProvider}
              key={provider}
              onPress={() => runRequest(() => signInWithProvider(provider))}
              provider={provider}
            />
          ))}
          <ButtonAction label={t('common.notNow')} onPress={onClose} variant="plain" />
        </>
      }
      icon={LogIn}
      message={t('account.signInMessage')}
      onDismiss={onClose}
      title={t('account.signInTitle')}>
      {hasUnsentChanges ? (
        <BannerNotice message={t('account.useSameAccount')} />
      ) : (
        <AppText align="center" variant="control">
          {t('account.useSameProvider')}
        </AppText>
      )}
      <BannerError message={errorMessage} />
    </ModalPrompt>
  )
}
