import AwardCreate from '../../screens/awards/AwardCreate'
import AwardImport from '../../screens/awards/AwardImport'
import Scouts from '../../screens/scouts/Scouts'
import { useIsLeader } from '../roleConditions'

export const scoutGroup = { if: useIsLeader, screens: { AwardCreate, AwardImport, Scouts } }
