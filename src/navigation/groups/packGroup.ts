import MemberSearch from '../../screens/members/MemberSearch'
import MembershipEnded from '../../screens/members/MembershipEnded'
import MyFamily from '../../screens/members/MyFamily'
import PackCreate from '../../screens/packs/PackCreate'
import PackEditor from '../../screens/packs/PackEditor'
import PackJoin from '../../screens/packs/PackJoin'
import PackJoinDetails from '../../screens/packs/PackJoinDetails'
import { useCanPlan } from '../roleConditions'

export const packGroup = {
  screens: {
    MemberSearch: { if: useCanPlan, screen: MemberSearch },
    MembershipEnded,
    MyFamily,
    PackCreate,
    PackEditor: { if: useCanPlan, screen: PackEditor },
    PackJoin,
    PackJoinDetails,
  },
}
