import CampoutPlanner from '../../screens/campouts/CampoutPlanner'
import Campouts from '../../screens/campouts/Campouts'
import AgendaPreview from '../../screens/printing/AgendaPreview'
import PacketPreview from '../../screens/printing/PacketPreview'
import PosterPreview from '../../screens/printing/PosterPreview'
import { useCanPlan } from '../roleConditions'

export const campoutGroup = {
  if: useCanPlan,
  screens: { AgendaPreview, CampoutPlanner, Campouts, PacketPreview, PosterPreview },
}
