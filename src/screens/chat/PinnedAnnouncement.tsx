import type { StaticScreenProps } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import CardAnnouncement from '../../components/announcements/CardAnnouncement'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { channelRead } from '../../redux/chat/chatSlice'
import { selectNoticeBoard } from '../../redux/chat/noticeBoardsSlice'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'

type Props = StaticScreenProps<{ messageId: string }>

export default function PinnedAnnouncement(props: Props): React.ReactElement {
  const { messageId } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const message = useAppSelector(selectNoticeBoard).pinnedMessages.find(
    ({ id }) => id === messageId,
  )

  useEffect(() => {
    if (message) {
      dispatch(channelRead({ channelId: message.channelId, sequence: message.sequence }))
    }
  }, [dispatch, message])

  if (!message) {
    return <ScreenMissing {...t('announcements.pin.missing', { returnObjects: true })} />
  }
  return (
    <ScreenLayout offlineMessage={t('chat.offline')} title={t('announcements.pin.title')}>
      <ScreenScroll>
        <CardAnnouncement message={message} />
      </ScreenScroll>
    </ScreenLayout>
  )
}
