import FamilySignups from '../../screens/family/FamilySignups'
import PackingList from '../../screens/family/PackingList'
import ParentPreview from '../../screens/family/ParentPreview'
import PublishedPlan from '../../screens/family/PublishedPlan'
import SignupsPreview from '../../screens/printing/SignupsPreview'
import EventReplies from '../../screens/responses/EventReplies'
import LeaderSignups from '../../screens/responses/LeaderSignups'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const familyGroup = {
  screens: {
    EventReplies: deferScreen(() => EventReplies, { if: useCanPlan }),
    FamilySignups: deferScreen(() => FamilySignups),
    LeaderSignups: deferScreen(() => LeaderSignups, { if: useCanPlan }),
    PackingList: deferScreen(() => PackingList),
    ParentPreview: deferScreen(() => ParentPreview, { if: useCanPlan }),
    PublishedPlan: deferScreen(() => PublishedPlan),
    SignupsPreview: deferScreen(() => SignupsPreview, { if: useCanPlan }),
  },
}
