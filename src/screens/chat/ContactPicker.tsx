import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { useAccountGate } from '../../components/account/useAccountGate'
import ListContacts from '../../components/chat/ListContacts'
import RowContact from '../../components/chat/RowContact'
import { useContacts } from '../../components/chat/useContacts'
import { useCloseScreen } from '../../components/hooks/useCloseScreen'
import { useRequest } from '../../components/hooks/useRequest'
import BannerError from '../../components/kit/BannerError'
import CardRows from '../../components/kit/CardRows'
import RowItem from '../../components/kit/RowItem'
import TileIcon from '../../components/kit/TileIcon'
import ScreenLayout from '../../components/layout/ScreenLayout'
import { openDirectChannel } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectLeadsPack } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'

type Props = StaticScreenProps<{ packId: string }>

export default function ContactPicker(props: Props): React.ReactElement {
  const { packId } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const closeScreen = useCloseScreen()
  const request = useContacts(packId)
  const isLeading = useAppSelector((state) => selectLeadsPack(state, packId))
  const isOffline = useAppSelector(selectIsOffline)
  const { requireAdult } = useAccountGate()
  const { errorMessage, isPending, runRequest } = useRequest()

  async function openConversation(userId: string): Promise<void> {
    if (await requireAdult()) {
      const { channelId } = await dispatch(openDirectChannel(packId, userId))
      closeScreen(StackActions.replace('Channel', { channelId }))
    }
  }

  const header = (
    <>
      <BannerError message={errorMessage} />
      {isLeading && (
        <CardRows>
          <RowItem
            detail={t('chat.group.createDetail')}
            leading={<TileIcon icon={Users} />}
            onPress={() => navigation.dispatch(StackActions.replace('GroupEditor', { packId }))}
            title={t('chat.group.create')}
          />
        </CardRows>
      )}
    </>
  )
  return (
    <ScreenLayout title={t(isLeading ? 'chat.newMessage' : 'chat.messageLeader')}>
      <ListContacts
        header={header}
        renderRow={(contact) => (
          <RowContact
            contact={contact}
            isDisabled={isOffline || isPending}
            onPress={() => runRequest(() => openConversation(contact.id))}
          />
        )}
        request={request}
      />
    </ScreenLayout>
  )
}
