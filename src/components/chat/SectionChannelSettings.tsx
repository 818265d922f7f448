import Ban from 'lucide-react-native/icons/ban'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'

import type { Channel } from '../../generated/api'
import { selectBlockedUsers } from '../../redux/chat/chatSelectors'
import { setChannelMuted, setUserBlocked } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import RowSwitch from '../kit/RowSwitch'
import TileIcon from '../kit/TileIcon'
import { formatChannelName } from './chatDisplay'
import TileChannel from './TileChannel'
import { useConfirmBlock } from './useConfirmBlock'

type Props = { channel: Channel }

export default function SectionChannelSettings(props: Props): React.ReactElement {
  const { channel } = props
  const { id, isMuted, kind, peer } = channel
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirmBlock = useConfirmBlock()
  const { errorMessage, isPending, runRequest } = useRequest()
  const isDisabled = useAppSelector(selectIsOffline) || isPending
  const isBlocked = useAppSelector(selectBlockedUsers).some((user) => user.id === peer?.id)
  const name = formatChannelName(channel)
  return (
    <>
      <CardRows>
        <RowItem
          detail={t(`chat.audience.${kind}`)}
          leading={<TileChannel channel={channel} />}
          title={name}
        />
        <RowSwitch
          detail={t('chat.details.muteDetail')}
          isDisabled={isDisabled}
          isOn={isMuted}
          leading={<TileIcon icon={BellOff} tone="neutral" />}
          onChange={(isOn) => runRequest(() => dispatch(setChannelMuted(id, isOn)))}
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
      <BannerError message={errorMessage} />
    </>
  )
}
