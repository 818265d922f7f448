import Safety from '../../screens/safety/Safety'
import SafetyDetail from '../../screens/safety/SafetyDetail'
import { deferScreen } from '../deferScreen'

export const safetyGroup = {
  screens: { Safety: deferScreen(() => Safety), SafetyDetail: deferScreen(() => SafetyDetail) },
}
