import { useNavigation } from '@react-navigation/native'
import Info from 'lucide-react-native/icons/info'
import Megaphone from 'lucide-react-native/icons/megaphone'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import type { Conversation } from '../../domain/chat/conversation'
import { selectHistory } from '../../redux/chat/chatSelectors'
import { channelClosed } from '../../redux/chat/chatSlice'
import { syncHistory } from '../../redux/chat/chatSync'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import StateNotDownloaded from '../home/StateNotDownloaded'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import Column from '../kit/Column'
import StateMessage from '../kit/StateMessage'
import ScreenLayout from '../layout/ScreenLayout'
import ScreenScroll from '../layout/ScreenScroll'
import ButtonMessageLeader from './ButtonMessageLeader'
import { formatChannelName } from './chatDisplay'
import FormMessage from './FormMessage'
import ListMessages from './ListMessages'

type Props = { conversation: Conversation }

export default function ScreenConversation(props: Props): React.ReactElement {
  const { conversation } = props
  const { channel } = conversation
  const { id: channelId, kind, postingRestriction } = channel
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const hasMessages = useAppSelector(
    (state) =>
      selectHistory(state, channelId).revision > 0 ||
      state.chat.outgoingMessages.some((message) => message.channelId === channelId),
  )

  useEffect(() => {
    dispatch(syncHistory(channelId))
    return () => {
      dispatch(channelClosed(channelId))
    }
  }, [channelId, dispatch])

  const footer = postingRestriction ? (
    <Column flexGrow gap={10}>
      <AppText align="center" color="textMuted" variant="detail">
        {postingRestriction === 'leader_required'
          ? t('chat.channel.leadersOnly')
          : t(`errors.${postingRestriction}`)}
      </AppText>
      {postingRestriction === 'leader_required' && <ButtonMessageLeader />}
    </Column>
  ) : (
    <FormMessage channel={channel} />
  )

  return (
    <ScreenLayout
      actions={
        <ButtonIcon
          icon={Info}
          label={t('chat.details.title')}
          onPress={() => navigation.navigate('ChannelDetail', { channelId })}
        />
      }
      footer={footer}
      offlineMessage={t('chat.offline')}
      title={formatChannelName(channel)}>
      {hasMessages ? (
        <ListMessages conversation={conversation} />
      ) : (
        <ScreenScroll>
          {channel.revision > 0 ? (
            <StateNotDownloaded />
          ) : (
            <StateMessage
              icon={kind === 'announcements' ? Megaphone : MessageCircle}
              message={t(`chat.audience.${kind}`)}
              title={t('chat.list.noMessages')}
            />
          )}
        </ScreenScroll>
      )}
    </ScreenLayout>
  )
}
