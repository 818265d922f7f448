import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ListDenDetails from '../../components/chat/ListDenDetails'
import ListGroupDetails from '../../components/chat/ListGroupDetails'
import SectionChannelSettings from '../../components/chat/SectionChannelSettings'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { useAppSelector } from '../../redux/hooks'

type Props = StaticScreenProps<{ channelId: string }>

export default function ChannelDetail(props: Props): React.ReactElement {
  const { channelId } = props.route.params
  const { t } = useTranslation()
  const channel = useAppSelector((state) => state.chat.channels[channelId])
  if (!channel) {
    return <ScreenMissing {...t('chat.missing', { returnObjects: true })} />
  }
  return (
    <ScreenLayout hasHero title={t('chat.details.title')}>
      {channel.kind === 'den' && <ListDenDetails channel={channel} />}
      {channel.kind === 'group' && <ListGroupDetails channel={channel} />}
      {(channel.kind === 'announcements' || channel.kind === 'direct') && (
        <ScreenScroll>
          <SectionChannelSettings channel={channel} />
        </ScreenScroll>
      )}
    </ScreenLayout>
  )
}
