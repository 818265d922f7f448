import 'react-native-get-random-values'

import { AppRegistry } from 'react-native'

import { name, serverOrigin } from './app.json'
import App from './src/App'
import { createNativeServices } from './src/native/createNativeServices'
import { registerHeadlessFetch } from './src/native/pushGateway'
import { runHeadlessFetch } from './src/redux/notifications/runHeadlessFetch'

if (!serverOrigin.startsWith('https://')) {
  throw new Error(`serverOrigin in app.json must use HTTPS, but is "${serverOrigin}".`)
}

const services = createNativeServices({ apiBaseUrl: serverOrigin, appLinkOrigin: serverOrigin })

registerHeadlessFetch(() => runHeadlessFetch(services))
AppRegistry.registerComponent(name, () => () => <App services={services} />)
