import CampoutPlanner from '../../screens/campouts/CampoutPlanner'
import Campouts from '../../screens/campouts/Campouts'
import AgendaPreview from '../../screens/printing/AgendaPreview'
import PacketPreview from '../../screens/printing/PacketPreview'
import PosterPreview from '../../screens/printing/PosterPreview'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const campoutGroup = {
  if: useCanPlan,
  screens: {
    AgendaPreview: deferScreen(() => AgendaPreview),
    CampoutPlanner: deferScreen(() => CampoutPlanner),
    Campouts: deferScreen(() => Campouts),
    PacketPreview: deferScreen(() => PacketPreview),
    PosterPreview: deferScreen(() => PosterPreview),
  },
}
