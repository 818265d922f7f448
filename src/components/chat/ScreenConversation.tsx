import { useNavigation } from '@react-navigation/native'
import Info from 'lucide-react-native/icons/info'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import type { Conversation } from '../../domain/chat/conversation'
import { selectHistory } from '../../redux/chat/chatSelectors'
import { channelClosed } from '../../redux/chat/chatSlice'
import { syncHistory } from '../../redux/chat/chatSync'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import ListAnnouncements from '../announcements/ListAnnouncements'
import StateNotDownloaded from '../home/StateNotDownloaded'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import Column from '../kit/Column'
import ScreenLayout from '../layout/ScreenLayout'
import ScreenScroll from '../layout/ScreenScroll'
import ButtonMessageLeader from './ButtonMessageLeader'
import FormMessage from './FormMessage'
import ListMessages from './ListMessages'
import StateNoMessages from './StateNoMessages'
import { useFormatChannelName } from './useFormatChannelName'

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
      offlineMessage={t('chat.offline')}
      title={formatChannelName(channel)}>
      {isDownloaded || hasOutgoingMessages ? (
        <List conversation={conversation} />
      ) : (
        <ScreenScroll>
          {channel.revision > 0 ? <StateNotDownloaded /> : <StateNoMessages kind={kind} />}
        </ScreenScroll>
      )}
    </ScreenLayout>
  )
}
