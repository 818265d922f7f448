import DraftEditor from '../../screens/drafts/DraftEditor'
import Drafts from '../../screens/drafts/Drafts'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const draftGroup = {
  if: useCanPlan,
  screens: { DraftEditor: deferScreen(() => DraftEditor), Drafts: deferScreen(() => Drafts) },
}
