import LibraryItemDetail from '../../screens/library/LibraryItemDetail'
import PlanPicker from '../../screens/library/PlanPicker'
import { useCanPlan } from '../roleConditions'

export const libraryGroup = { if: useCanPlan, screens: { LibraryItemDetail, PlanPicker } }
