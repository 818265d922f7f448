import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'

import type { Services } from '../global/services/Services'

export const keepAwake: Services['keepAwake'] = {
  setKeepAwake: (isActive) => (isActive ? activateKeepAwake() : deactivateKeepAwake()),
}
