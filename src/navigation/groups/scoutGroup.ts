import AwardCreate from '../../screens/awards/AwardCreate'
import AwardImport from '../../screens/awards/AwardImport'
import RosterImport from '../../screens/scouts/RosterImport'
import Scouts from '../../screens/scouts/Scouts'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const scoutGroup = {
  if: useCanPlan,
  screens: {
    AwardCreate: deferScreen(() => AwardCreate),
    AwardImport: deferScreen(() => AwardImport),
    RosterImport: deferScreen(() => RosterImport),
    Scouts: deferScreen(() => Scouts),
  },
}
