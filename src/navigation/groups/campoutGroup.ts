import CampoutPlanner from '../../screens/campouts/CampoutPlanner'
import Campouts from '../../screens/campouts/Campouts'
import AgendaPreview from '../../screens/printing/AgendaPreview'
import PacketPreview from '../../screens/printing/PacketPreview'
import PosterPreview from '../../screens/printing/PosterPreview'
import { useIsLeader } from '../roleConditions'

export const campoutGroup = {
  if: useIsLeader,
  screens: { AgendaPreview, CampoutPlanner, Campouts, PacketPreview, PosterPreview },
}
