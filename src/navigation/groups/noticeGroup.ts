import CancelDay from '../../screens/notices/CancelDay'
import WhoKnows from '../../screens/notices/WhoKnows'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const noticeGroup = {
  if: useCanPlan,
  screens: { CancelDay: deferScreen(() => CancelDay), WhoKnows: deferScreen(() => WhoKnows) },
}
