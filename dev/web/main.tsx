import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { createRoot } from 'react-dom/client'

import { ensureDemoPack } from '../demo/ensureDemoPack'
import { createFakeApi, createFakeCredential } from '../fakeApi/createFakeApi'
import AppWithTestLogins from '../logins/AppWithTestLogins'
import { fetchTestCredential } from '../logins/fetchTestCredential'
import { TestApi } from '../seeding/TestApi'
import { enforceStorageLimits } from '../standIns/enforceStorageLimits'
import { createMemoryStorage, createTokenStorage } from '../standIns/memoryStorage'
import { browserServices } from './browserServices'
import { displaySettings } from './displaySettings'
import { openBrowserSocket } from './openBrowserSocket'
import { createBrowserPushGateway } from './pushGateway'
import { trackPendingWrites } from './trackPendingWrites'

type AppProps = React.ComponentProps<typeof AppWithTestLogins>

function createServerProps(): AppProps {
  const connection = { apiBaseUrl: `${window.location.origin}/api`, httpAdapter: 'xhr' }
  return {
    createCredential: fetchTestCredential.bind(null, '/issuer'),
    services: {
      ...browserServices,
      ...connection,
      openSocket: openBrowserSocket,
      pushGateway: createBrowserPushGateway(
        connection,
        createAsyncStorage('denlight-notifications'),
      ),
      storage: enforceStorageLimits(trackPendingWrites(createAsyncStorage('denlight'))),
      tokenStorage: createTokenStorage(createAsyncStorage('denlight-token')),
    },
  }
}

/** The fake API forgets everything on reload, so the app's storage is in memory too. */
async function createFakeProps(): Promise<AppProps> {
  const connection = createFakeApi()
  await ensureDemoPack(new TestApi(connection))
  return {
    createCredential: createFakeCredential,
    services: {
      ...browserServices,
      ...connection,
      pushGateway: createBrowserPushGateway(connection, createMemoryStorage()),
      storage: createMemoryStorage(),
      tokenStorage: createTokenStorage(createMemoryStorage()),
    },
  }
}

Object.assign(window, { displaySettings })
const appProps = import.meta.env.MODE === 'fake' ? await createFakeProps() : createServerProps()
createRoot(document.getElementById('root')!).render(<AppWithTestLogins {...appProps} />)
