import 'react-native-get-random-values'

import { AppRegistry } from 'react-native'

import appConfig from '../../app.json'
import { createNativeServices } from '../../src/native/createNativeServices'
import { registerHeadlessFetch } from '../../src/native/pushGateway'
import { runHeadlessFetch } from '../../src/redux/notifications/runHeadlessFetch'
import AppWithTestLogins from '../logins/AppWithTestLogins'
import { fetchTestCredential } from '../logins/fetchTestCredential'
import { DEV_PORTS } from '../ports'

const apiBaseUrl = `http://localhost:${DEV_PORTS.api}`
const services = createNativeServices({ apiBaseUrl, appLinkOrigin: apiBaseUrl })
const createCredential = fetchTestCredential.bind(null, `http://localhost:${DEV_PORTS.issuer}`)

registerHeadlessFetch(() => runHeadlessFetch(services))
AppRegistry.registerComponent(appConfig.name, () => () => (
  <AppWithTestLogins createCredential={createCredential} services={services} />
))
