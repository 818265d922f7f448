import { useMemo, useState } from 'react'

import App from '../../src/App'
import type { Provider, SessionInputRequest } from '../../src/generated/api'
import type { Services } from '../../src/global/services/Services'
import ModalTestLogin from './ModalTestLogin'
import { type Login, TEST_ACCOUNTS } from './testAccounts'

type Props = {
  createCredential: (provider: Provider, login: Login) => Promise<SessionInputRequest>
  services: Omit<Services, 'identity'>
}

/** The app, with a list of test accounts in place of Google's and Apple's dialogs. */
export default function AppWithTestLogins(props: Props): React.ReactElement {
  const { createCredential, services: baseServices } = props
  const [choice, setChoice] = useState<PromiseWithResolvers<Login | null>>()

  const services = useMemo<Services>(() => {
    async function requestCredential(provider: Provider): Promise<SessionInputRequest | null> {
      const newChoice = Promise.withResolvers<Login | null>()
      setChoice(newChoice)
      const login = await newChoice.promise
      setChoice(undefined)
      // The listed accounts are Google accounts, so that either button opens the same one.
      const isListed = Object.values(TEST_ACCOUNTS).some((account) => account.login === login)
      return login ? createCredential(isListed ? 'google' : provider, login) : null
    }
    return { ...baseServices, identity: { requestCredential } }
  }, [baseServices, createCredential])

  return (
    <>
      <App services={services} />
      {choice && <ModalTestLogin onClose={choice.resolve} />}
    </>
  )
}
