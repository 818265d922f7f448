import Checklists from '../../screens/checklists/Checklists'
import FamilyChecklists from '../../screens/checklists/FamilyChecklists'
import PackChecklist from '../../screens/checklists/PackChecklist'
import ChecklistPreview from '../../screens/printing/ChecklistPreview'
import RepliesPreview from '../../screens/printing/RepliesPreview'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const checklistGroup = {
  screens: {
    ChecklistPreview: deferScreen(() => ChecklistPreview, { if: useCanPlan }),
    Checklists: deferScreen(() => Checklists, { if: useCanPlan }),
    FamilyChecklists: deferScreen(() => FamilyChecklists),
    PackChecklist: deferScreen(() => PackChecklist, { if: useCanPlan }),
    RepliesPreview: deferScreen(() => RepliesPreview, { if: useCanPlan }),
  },
}
