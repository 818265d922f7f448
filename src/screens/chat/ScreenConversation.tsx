import { useNavigation } from '@react-navigation/native'
import Info from 'lucide-react-native/icons/info'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import ListAnnouncements from '../../components/announcements/ListAnnouncements'
import ButtonMessageLeader from '../../components/chat/ButtonMessageLeader'
import FormMessage from '../../components/chat/FormMessage'
import ListMessages from '../../components/chat/ListMessages'
import StateNoMessages from '../../components/chat/StateNoMessages'
import { useFormatChannelName } from '../../components/chat/useFormatChannelName'
import StateNotDownloaded from '../../components/home/StateNotDownloaded'
import AppText from '../../components/kit/AppText'
import ButtonIcon from '../../components/kit/ButtonIcon'
import Column from '../../components/kit/Column'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import type { Conversation } from '../../domain/chat/conversation'
import { selectHistory } from '../../redux/chat/chatSelectors'
import { channelClosed } from '../../redux/chat/chatSlice'
import { syncHistory } from '../../redux/chat/chatSync'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'

type Props = { conversation: Conversation }

export default function ScreenConversation(props: Props): React.ReactElement {
  const { conversation } = props
  const { channel } = conversation
  const { id: channelId, kind, postingRestriction } = channel
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const formatChannelName = useFormatChannelName()
  const isDownloaded = useAppSelector((state) => selectHistory(state, channelId).revision > 0)
  const isAwaitingDownload = !isDownloaded && channel.revision > 0
  const hasOutgoingMessages = useAppSelector((state) =>
    state.chat.outgoingMessages.some((message) => message.channelId === channelId),
  )
  const List = kind === 'announcements' ? ListAnnouncements : ListMessages

  useEffect(() => {
    dispatch(syncHistory(channelId))
    return () => {
      dispatch(channelClosed(channelId))
    }
  }, [channelId, dispatch])

  const footer = postingRestriction ? (
    <Column flexGrow>
      {postingRestriction === 'leader_required' ? (
        <ButtonMessageLeader />
      ) : (
        <AppText align="center" color="textMuted" variant="detail">
          {t(`errors.${postingRestriction}`)}
        </AppText>
      )}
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
      offlineMessage={t(isAwaitingDownload ? 'chat.channel.notSaved' : 'chat.offline')}
      title={formatChannelName(channel)}>
      {isDownloaded || hasOutgoingMessages ? (
        <List conversation={conversation} />
      ) : (
        <ScreenScroll>
          {isAwaitingDownload ? <StateNotDownloaded /> : <StateNoMessages kind={kind} />}
        </ScreenScroll>
      )}
    </ScreenLayout>
  )
}
