import { useMemo, useState } from 'react'

import App from '../../src/App'
import { getActiveLanguage } from '../../src/domain/languages/activeLanguage'
import type { Provider, SessionInputRequest } from '../../src/generated/api'
import type { Services } from '../../src/global/services/Services'
import ModalTestLogin from './ModalTestLogin'
import { signInWithLanguage } from './signInWithLanguage'
import { findTestAccount, type Login } from './testAccounts'

type Props = {
  createCredential: (provider: Provider, login: Login) => Promise<SessionInputRequest>
  services: Omit<Services, 'identity'>
}

/** The app, with a list of test accounts in place of Google's and Apple's dialogs. */
export default function AppWithTestLogins(props: Props): React.ReactElement {
  const { createCredential, services: baseServices } = props
  const [choice, setChoice] = useState<PromiseWithResolvers<Login | null>>()
  const [isRestarting, setIsRestarting] = useState(false)

  const services = useMemo<Services>(() => {
    function chooseLogin(): Promise<Login | null> {
      const newChoice = Promise.withResolvers<Login | null>()
      setChoice(newChoice)
      return newChoice.promise.finally(() => setChoice(undefined))
    }

    async function requestCredential(provider: Provider): Promise<SessionInputRequest | null> {
      const login = await chooseLogin()
      if (!login) {
        return null
      }
      const account = findTestAccount(login)
      // The listed accounts are Google accounts, so that either button opens the same one.
      const credential = await createCredential(account ? 'google' : provider, login)
      if (!account?.language || account.language === getActiveLanguage()) {
        return credential
      }
      // The app never adopts an account's language, so it restarts in that language, signed in.
      setIsRestarting(true)
      await signInWithLanguage(baseServices, credential, account.language).catch((error: unknown) =>
        baseServices.logger.logError('testLogin', error),
      )
      setIsRestarting(false)
      return null
    }
    return { ...baseServices, identity: { requestCredential } }
  }, [baseServices, createCredential])

  return (
    <>
      {!isRestarting && <App services={services} />}
      {choice && <ModalTestLogin onClose={choice.resolve} />}
    </>
  )
}
