import Safety from '../../screens/safety/Safety'
import SafetyDetail from '../../screens/safety/SafetyDetail'

export const safetyGroup = { screens: { Safety, SafetyDetail } }
