import HouseholdDetail from '../../screens/households/HouseholdDetail'
import UnregisteredHouseholds from '../../screens/households/UnregisteredHouseholds'
import MemberActivity from '../../screens/members/MemberActivity'
import MemberSearch from '../../screens/members/MemberSearch'
import MembershipEnded from '../../screens/members/MembershipEnded'
import MyFamily from '../../screens/members/MyFamily'
import PackCreate from '../../screens/packs/PackCreate'
import PackEditor from '../../screens/packs/PackEditor'
import PackJoin from '../../screens/packs/PackJoin'
import PackJoinDetails from '../../screens/packs/PackJoinDetails'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const packGroup = {
  screens: {
    HouseholdDetail: deferScreen(() => HouseholdDetail, { if: useCanPlan }),
    MemberActivity: deferScreen(() => MemberActivity, { if: useCanPlan }),
    MemberSearch: deferScreen(() => MemberSearch, { if: useCanPlan }),
    MembershipEnded: deferScreen(() => MembershipEnded),
    MyFamily: deferScreen(() => MyFamily),
    PackCreate: deferScreen(() => PackCreate),
    PackEditor: deferScreen(() => PackEditor, { if: useCanPlan }),
    PackJoin: deferScreen(() => PackJoin),
    PackJoinDetails: deferScreen(() => PackJoinDetails),
    UnregisteredHouseholds: deferScreen(() => UnregisteredHouseholds, { if: useCanPlan }),
  },
}
