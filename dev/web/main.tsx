import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { createRoot } from 'react-dom/client'

import { createFakeApi, createFakeCredential } from '../fakeApi/createFakeApi'
import AppWithTestLogins from '../logins/AppWithTestLogins'
import { fetchTestCredential } from '../logins/fetchTestCredential'
import { createMemoryStorage, createTokenStorage } from '../standIns/memoryStorage'
import { browserServices } from './browserServices'
import { openBrowserSocket } from './openBrowserSocket'

type AppProps = React.ComponentProps<typeof AppWithTestLogins>

function createServerProps(): AppProps {
  return {
    createCredential: fetchTestCredential.bind(null, '/issuer'),
    services: {
      ...browserServices,
      apiBaseUrl: `${window.location.origin}/api`,
      httpAdapter: 'xhr',
      openSocket: openBrowserSocket,
      storage: createAsyncStorage('denlight'),
      tokenStorage: createTokenStorage(createAsyncStorage('denlight-token')),
    },
  }
}

/** The fake API forgets everything on reload, so the app's storage is in memory too. */
function createFakeProps(): AppProps {
  return {
    createCredential: createFakeCredential,
    services: {
      ...browserServices,
      ...createFakeApi(),
      storage: createMemoryStorage(),
      tokenStorage: createTokenStorage(createMemoryStorage()),
    },
  }
}

const appProps = import.meta.env.MODE === 'fake' ? createFakeProps() : createServerProps()
createRoot(document.getElementById('root')!).render(<AppWithTestLogins {...appProps} />)
