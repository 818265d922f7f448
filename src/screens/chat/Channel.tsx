import type { StaticScreenProps } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import StateNotDownloaded from '../../components/home/StateNotDownloaded'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { selectConversation } from '../../redux/chat/chatSelectors'
import { refreshAllChats } from '../../redux/chat/chatSync'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import ScreenConversation from './ScreenConversation'

type Props = StaticScreenProps<{ channelId: string }>

export default function Channel(props: Props): React.ReactElement {
  const { channelId } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const conversation = useAppSelector((state) => selectConversation(state, channelId))
  const isOffline = useAppSelector(selectIsOffline)
  const [refreshedChannelId, setRefreshedChannelId] = useState<string>()
  const isCached = conversation !== undefined

  // A notification can open a channel that this phone has not fetched yet.
  useEffect(() => {
    if (!isCached && !isOffline) {
      dispatch(refreshAllChats()).then(() => setRefreshedChannelId(channelId))
    }
  }, [channelId, dispatch, isCached, isOffline])

  if (conversation) {
    return <ScreenConversation conversation={conversation} key={channelId} />
  }
  if (refreshedChannelId === channelId && !isOffline) {
    return <ScreenMissing {...t('chat.missing', { returnObjects: true })} />
  }
  return (
    <ScreenLayout offlineMessage={t('chat.channel.notSaved')}>
      <ScreenScroll>
        <StateNotDownloaded />
      </ScreenScroll>
    </ScreenLayout>
  )
}
