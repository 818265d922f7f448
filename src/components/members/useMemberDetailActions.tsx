import { useNavigation } from '@react-navigation/native'
import IdCard from 'lucide-react-native/icons/id-card'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '../../api/ApiError'
import type { Member, Membership } from '../../generated/api'
import { openDirectChannel } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { toastShown } from '../../redux/toast/toastSlice'
import { useFormatDens } from '../dens/useFormatDens'
import type { SheetAction } from '../sheets/ModalActions'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatHouseholdDens, formatPosition } from './memberDisplay'
import ModalHouseholdDens from './ModalHouseholdDens'
import ModalMemberPosition from './ModalMemberPosition'

/** Returns a function that lists the first rows of a member's sheet: Message, dens and title. */
export function useMemberDetailActions(
  actor: Membership,
): (member: Member) => (SheetAction | false)[] {
  const packId = actor.pack.id
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const showSheet = useShowSheet()
  const formatDens = useFormatDens(packId)
  const isOffline = useAppSelector(selectIsOffline)

  async function openConversation({ userId }: Member): Promise<void> {
    try {
      const { channelId } = await dispatch(openDirectChannel(packId, userId))
      navigation.navigate('Channel', { channelId })
    } catch (error) {
      dispatch(toastShown(getErrorMessage(error)))
    }
  }

  function editDens({ dens, id }: Member): void {
    const memberId = id === actor.id ? undefined : id
    showSheet<boolean>((close) => (
      <ModalHouseholdDens initialDens={dens} memberId={memberId} onClose={close} packId={packId} />
    ))
  }

  function editPosition(member: Member): void {
    showSheet<boolean>((close) => (
      <ModalMemberPosition member={member} onClose={close} packId={packId} />
    ))
  }

  return (member) => [
    member.id !== actor.id && {
      icon: MessageCircle,
      isDisabled: isOffline,
      label: t('members.actions.message'),
      onPress: () => openConversation(member),
    },
    {
      detail: formatHouseholdDens(member.dens, formatDens),
      icon: PawPrint,
      isDisabled: isOffline,
      label: t('members.dens.familyTitle'),
      onPress: () => editDens(member),
      tone: 'orange',
    },
    {
      detail: formatPosition(member, formatDens) || t('members.position.none'),
      icon: IdCard,
      isDisabled: isOffline,
      label: t('members.position.open'),
      onPress: () => editPosition(member),
      tone: 'teal',
    },
  ]
}
