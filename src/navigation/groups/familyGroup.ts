import FamilySignups from '../../screens/family/FamilySignups'
import ParentPreview from '../../screens/family/ParentPreview'
import PublishedPlan from '../../screens/family/PublishedPlan'
import EventReplies from '../../screens/responses/EventReplies'
import LeaderSignups from '../../screens/responses/LeaderSignups'
import { useIsLeader } from '../roleConditions'

export const familyGroup = {
  screens: {
    EventReplies: { if: useIsLeader, screen: EventReplies },
    FamilySignups,
    LeaderSignups: { if: useIsLeader, screen: LeaderSignups },
    ParentPreview: { if: useIsLeader, screen: ParentPreview },
    PublishedPlan,
  },
}
