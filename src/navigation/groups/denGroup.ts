import AdventureDetail from '../../screens/dens/AdventureDetail'
import DenAwards from '../../screens/dens/DenAwards'
import DenDetail from '../../screens/dens/DenDetail'
import DenMakeUps from '../../screens/dens/DenMakeUps'
import DenMeetings from '../../screens/dens/DenMeetings'
import DenProgress from '../../screens/dens/DenProgress'
import ScoutbookEntries from '../../screens/dens/ScoutbookEntries'
import ScoutDetail from '../../screens/dens/ScoutDetail'
import ProgressPreview from '../../screens/printing/ProgressPreview'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const denGroup = {
  if: useCanPlan,
  screens: {
    AdventureDetail: deferScreen(() => AdventureDetail),
    DenAwards: deferScreen(() => DenAwards),
    DenDetail: deferScreen(() => DenDetail),
    DenMakeUps: deferScreen(() => DenMakeUps),
    DenMeetings: deferScreen(() => DenMeetings),
    DenProgress: deferScreen(() => DenProgress),
    ProgressPreview: deferScreen(() => ProgressPreview),
    ScoutbookEntries: deferScreen(() => ScoutbookEntries),
    ScoutDetail: deferScreen(() => ScoutDetail),
  },
}
