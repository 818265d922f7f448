import { StackActions, useNavigation } from '@react-navigation/native'
import LogOut from 'lucide-react-native/icons/log-out'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'

import type { Channel } from '../../generated/api'
import { selectUserId } from '../../redux/chat/chatSelectors'
import { deleteGroup, leaveGroup } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectLeadsPack } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useConfirm } from '../sheets/useConfirm'
import ListContacts from './ListContacts'
import RowContact from './RowContact'
import SectionChannelSettings from './SectionChannelSettings'
import { useContacts } from './useContacts'

const EXIT_ACTIONS = {
  leave: { icon: LogOut, createThunk: leaveGroup },
  delete: { icon: Trash, createThunk: deleteGroup },
}
// The details screen, and the channel below it.
const GROUP_SCREEN_COUNT = 2

type ExitAction = keyof typeof EXIT_ACTIONS
type Props = { channel: Channel }

export default function ListGroupDetails(props: Props): React.ReactElement {
  const { channel } = props
  const { id: channelId, name, packId } = channel
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const request = useContacts(packId, channelId)
  const isLeading = useAppSelector((state) => selectLeadsPack(state, packId))
  const isOffline = useAppSelector(selectIsOffline)
  const userId = useAppSelector(selectUserId)

  function openEditor(): void {
    const userIds = (request.data ?? []).map(({ id }) => id).filter((id) => id !== userId)
    navigation.navigate('GroupEditor', { group: { channelId, name, userIds }, packId })
  }

  async function confirmExit(action: ExitAction): Promise<void> {
    const { createThunk, icon } = EXIT_ACTIONS[action]
    const isConfirmed = await confirm({
      ...t(`chat.group.${action}`, { returnObjects: true }),
      icon,
      isDestructive: true,
      onConfirm: () => dispatch(createThunk(channel)),
    })
    if (isConfirmed) {
      navigation.dispatch(StackActions.pop(GROUP_SCREEN_COUNT))
    }
  }

  function renderExitRow(action: ExitAction): React.ReactElement {
    return (
      <RowItem
        isDisabled={isOffline}
        leading={<TileIcon icon={EXIT_ACTIONS[action].icon} tone="danger" />}
        onPress={() => confirmExit(action)}
        title={t(`chat.group.${action}.confirmLabel`)}
        titleColor="danger"
        trailing={null}
      />
    )
  }

  const header = (
    <>
      <SectionChannelSettings channel={channel} />
      <CardRows>
        {isLeading && (
          <RowItem
            isDisabled={isOffline || !request.data}
            leading={<TileIcon icon={Pencil} />}
            onPress={openEditor}
            title={t('chat.group.edit')}
          />
        )}
        {renderExitRow('leave')}
        {isLeading && renderExitRow('delete')}
      </CardRows>
    </>
  )
  return (
    <ListContacts
      header={header}
      renderRow={(contact) => <RowContact contact={contact} />}
      request={request}
    />
  )
}
