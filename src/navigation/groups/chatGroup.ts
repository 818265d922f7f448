import Channel from '../../screens/chat/Channel'
import ChannelDetail from '../../screens/chat/ChannelDetail'
import Chat from '../../screens/chat/Chat'
import ContactPicker from '../../screens/chat/ContactPicker'
import GroupEditor from '../../screens/chat/GroupEditor'
import { deferScreen } from '../deferScreen'

/** Parents also have a tab named Chat, which handles navigate('Chat') from their other tabs. */
export const chatGroup = {
  screens: {
    Channel: deferScreen(() => Channel),
    ChannelDetail: deferScreen(() => ChannelDetail),
    Chat: deferScreen(() => Chat),
    ContactPicker: deferScreen(() => ContactPicker),
    GroupEditor: deferScreen(() => GroupEditor),
  },
}
