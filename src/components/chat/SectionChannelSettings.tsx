import Ban from 'lucide-react-native/icons/ban'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'

import { isArchivedChannel } from '../../domain/chat/conversation'
import type { Channel, NotificationLevel } from '../../generated/api'
import { selectBlockedUsers } from '../../redux/chat/chatSelectors'
import { setNotificationLevel, setUserBlocked } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import Card from '../kit/Card'
import CardRows from '../kit/CardRows'
import Row from '../kit/Row'
import RowItem from '../kit/RowItem'
import RowSwitch from '../kit/RowSwitch'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import ScreenHero from '../layout/ScreenHero'
import InputNotificationLevel from './InputNotificationLevel'
import TileChannel from './TileChannel'
import { useConfirmBlock } from './useConfirmBlock'
import { useFormatChannelName } from './useFormatChannelName'

type Props = { channel: Channel }

export default function SectionChannelSettings(props: Props): React.ReactElement {
  const { channel } = props
  const { id, kind, notificationLevel, peer } = channel
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirmBlock = useConfirmBlock()
  const { errorMessage, isPending, runRequest } = useRequest()
  const isDisabled = useAppSelector(selectIsOffline) || isPending
  const isBlocked = useAppSelector(selectBlockedUsers).some((user) => user.id === peer?.id)
  const formatChannelName = useFormatChannelName()
  const name = formatChannelName(channel)

  function saveLevel(level: NotificationLevel): void {
    runRequest(() => dispatch(setNotificationLevel(id, level)))
  }

  const card = (
    <Card isRaised>
      <Row gap={12}>
        <TileChannel channel={channel} />
        <TextPair detail={t(`chat.audience.${kind}`)} showsFullText title={name} />
      </Row>
    </Card>
  )
  return (
    <>
      <ScreenHero card={card} />
      {(kind === 'announcements' || kind === 'direct') && (
        <CardRows>
          <RowSwitch
            detail={t('chat.details.muteDetail')}
            isDisabled={isDisabled}
            isOn={notificationLevel === 'none'}
            leading={<TileIcon icon={BellOff} tone="neutral" />}
            onChange={(isOn) => saveLevel(isOn ? 'none' : 'all')}
            title={t('chat.details.mute')}
          />
          {peer && (
            <RowItem
              isDisabled={isDisabled}
              leading={<TileIcon icon={Ban} tone="danger" />}
              onPress={() =>
                isBlocked
                  ? runRequest(() => dispatch(setUserBlocked(peer.id, false)))
                  : confirmBlock(peer)
              }
              title={t(isBlocked ? 'chat.block.undoAction' : 'chat.block.action', { name })}
              trailing={null}
            />
          )}
        </CardRows>
      )}
      {(kind === 'den' || kind === 'group') && !isArchivedChannel(channel) && (
        <InputNotificationLevel
          isDisabled={isDisabled}
          onChange={saveLevel}
          value={notificationLevel}
        />
      )}
      <BannerError message={errorMessage} />
    </>
  )
}
