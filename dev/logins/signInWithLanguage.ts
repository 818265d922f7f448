import type { Language, SessionInputRequest } from '../../src/generated/api'
import type { Services } from '../../src/global/services/Services'
import { signIn } from '../../src/redux/account/sessionThunks'
import { languagePreferenceChanged, welcomeCompleted } from '../../src/redux/settings/settingsSlice'
import { openStore, setForeground } from '../../src/redux/store'

/** Stores a session and a choice of language. The app must be unmounted, since it shares the storage. */
export async function signInWithLanguage(
  services: Omit<Services, 'identity'>,
  credential: SessionInputRequest,
  language: Language,
): Promise<void> {
  const identity = { requestCredential: async () => credential }
  const { closeStore, store } = await openStore({ ...services, identity }, false)
  try {
    store.dispatch(languagePreferenceChanged(language))
    await store.dispatch(signIn(credential.provider))
    store.dispatch(welcomeCompleted())
    await store.dispatch(setForeground(false))
  } finally {
    closeStore()
  }
}
