import DraftEditor from '../../screens/drafts/DraftEditor'
import Drafts from '../../screens/drafts/Drafts'
import { useIsLeader } from '../roleConditions'

export const draftGroup = { if: useIsLeader, screens: { DraftEditor, Drafts } }
