import NetInfo from '@react-native-community/netinfo'

import type { NetworkService } from '../global/services/Services'

// The default reachability check polls a Google server.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const network: NetworkService = {
  watchConnection: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
}
