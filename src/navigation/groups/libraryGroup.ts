import LibraryItemDetail from '../../screens/library/LibraryItemDetail'
import PlanPicker from '../../screens/library/PlanPicker'
import { useIsLeader } from '../roleConditions'

export const libraryGroup = { if: useIsLeader, screens: { LibraryItemDetail, PlanPicker } }
