import FamilySignups from '../../screens/family/FamilySignups'
import ParentPreview from '../../screens/family/ParentPreview'
import PublishedPlan from '../../screens/family/PublishedPlan'
import EventReplies from '../../screens/responses/EventReplies'
import LeaderSignups from '../../screens/responses/LeaderSignups'
import { useCanPlan } from '../roleConditions'

export const familyGroup = {
  screens: {
    EventReplies: { if: useCanPlan, screen: EventReplies },
    FamilySignups,
    LeaderSignups: { if: useCanPlan, screen: LeaderSignups },
    ParentPreview: { if: useCanPlan, screen: ParentPreview },
    PublishedPlan,
  },
}
