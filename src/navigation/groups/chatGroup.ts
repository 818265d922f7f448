import Channel from '../../screens/chat/Channel'
import ChannelDetail from '../../screens/chat/ChannelDetail'
import Chat from '../../screens/chat/Chat'
import ContactPicker from '../../screens/chat/ContactPicker'
import GroupEditor from '../../screens/chat/GroupEditor'

/** Parents also have a tab named Chat, which handles navigate('Chat') from their other tabs. */
export const chatGroup = { screens: { Channel, ChannelDetail, Chat, ContactPicker, GroupEditor } }
