import AnnouncementEditor from '../../screens/chat/AnnouncementEditor'
import Channel from '../../screens/chat/Channel'
import ChannelDetail from '../../screens/chat/ChannelDetail'
import Chat from '../../screens/chat/Chat'
import ContactPicker from '../../screens/chat/ContactPicker'
import DenAdmissions from '../../screens/chat/DenAdmissions'
import GroupEditor from '../../screens/chat/GroupEditor'
import PinnedAnnouncement from '../../screens/chat/PinnedAnnouncement'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

/** Parents also have a tab named Chat, which handles navigate('Chat') from their other tabs. */
export const chatGroup = {
  screens: {
    AnnouncementEditor: deferScreen(() => AnnouncementEditor, { if: useCanPlan }),
    Channel: deferScreen(() => Channel),
    ChannelDetail: deferScreen(() => ChannelDetail),
    Chat: deferScreen(() => Chat),
    ContactPicker: deferScreen(() => ContactPicker),
    DenAdmissions: deferScreen(() => DenAdmissions, { if: useCanPlan }),
    GroupEditor: deferScreen(() => GroupEditor),
    PinnedAnnouncement: deferScreen(() => PinnedAnnouncement),
  },
}
