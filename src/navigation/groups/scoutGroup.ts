import AwardCreate from '../../screens/awards/AwardCreate'
import AwardImport from '../../screens/awards/AwardImport'
import Scouts from '../../screens/scouts/Scouts'
import { useCanPlan } from '../roleConditions'

export const scoutGroup = { if: useCanPlan, screens: { AwardCreate, AwardImport, Scouts } }
