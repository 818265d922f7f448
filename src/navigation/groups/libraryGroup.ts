import LibraryItemDetail from '../../screens/library/LibraryItemDetail'
import PlanPicker from '../../screens/library/PlanPicker'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const libraryGroup = {
  if: useCanPlan,
  screens: {
    LibraryItemDetail: deferScreen(() => LibraryItemDetail),
    PlanPicker: deferScreen(() => PlanPicker),
  },
}
