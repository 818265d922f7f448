import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import CardAnnouncement from '../../components/announcements/CardAnnouncement'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { selectNoticeBoard } from '../../redux/chat/noticeBoardsSlice'
import { useAppSelector } from '../../redux/hooks'

type Props = StaticScreenProps<{ messageId: string }>

export default function PinnedAnnouncement(props: Props): React.ReactElement {
  const { messageId } = props.route.params
  const { t } = useTranslation()
  const message = useAppSelector(selectNoticeBoard).pinnedMessages.find(
    ({ id }) => id === messageId,
  )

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
