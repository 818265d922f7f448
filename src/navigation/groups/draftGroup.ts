import DraftEditor from '../../screens/drafts/DraftEditor'
import Drafts from '../../screens/drafts/Drafts'
import { useCanPlan } from '../roleConditions'

export const draftGroup = { if: useCanPlan, screens: { DraftEditor, Drafts } }
