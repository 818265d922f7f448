import { useNavigation } from '@react-navigation/native'
import IdCard from 'lucide-react-native/icons/id-card'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '../../api/ApiError'
import type { Member, Membership } from '../../generated/api'
import { openDirectChannel } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { selectActiveMembers } from '../../redux/members/memberSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { toastShown } from '../../redux/toast/toastSlice'
import { useFormatDens } from '../dens/useFormatDens'
import { useListCurrentDenIds } from '../dens/useListCurrentDenIds'
import type { SheetAction } from '../sheets/ModalActions'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatHouseholdDens } from './memberDisplay'
import ModalHouseholdDens from './ModalHouseholdDens'
import ModalMemberPosition from './ModalMemberPosition'
import { useFormatPosition } from './useFormatPosition'
import { useMemberRequests } from './useMemberRequests'

/** Returns a function that lists the first rows of a member's sheet: Message, dens and title. */
export function useMemberDetailActions(
  actor: Membership,
): (member: Member) => (SheetAction | false)[] {
  const packId = actor.pack.id
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const store = useAppStore()
  const { confirmRole } = useMemberRequests(packId)
  const showSheet = useShowSheet()
  const formatDens = useFormatDens(packId)
  const formatPosition = useFormatPosition(packId)
  const listCurrentDenIds = useListCurrentDenIds(packId)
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

  /** A parent cannot plan meetings, so giving one a first den also offers a promotion. */
  async function editPosition(member: Member): Promise<void> {
    await showSheet<boolean>((close) => (
      <ModalMemberPosition member={member} onClose={close} packId={packId} />
    ))
    const savedMember = selectActiveMembers(store.getState(), packId).find(
      ({ id }) => id === member.id,
    )
    const leadsDen = ({ ledDenIds }: Member): boolean => listCurrentDenIds(ledDenIds).length > 0
    const isNewDenLeader = savedMember && leadsDen(savedMember) && !leadsDen(member)
    if (isNewDenLeader && savedMember.role === 'parent' && actor.role === 'leader') {
      await confirmRole(member, 'coleader', 'denLeader')
    }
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
      detail: formatPosition(member) || t('members.position.none'),
      icon: IdCard,
      isDisabled: isOffline,
      label: t('members.position.open'),
      onPress: () => editPosition(member),
      tone: 'teal',
    },
  ]
}
