import { useTranslation } from 'react-i18next'

import type { MemberKey } from '../../api/members'
import { listRelatives } from '../../domain/members/households'
import type { Member, Role } from '../../generated/api'
import { useAppStore } from '../../redux/hooks'
import { selectActiveMembers } from '../../redux/members/memberSelectors'
import {
  changeMemberRole,
  linkHouseholds,
  readmitMember,
  removeMember,
  setMemberMuted,
  unlinkHousehold,
} from '../../redux/members/memberThunks'
import { rotateInviteCode } from '../../redux/memberships/packThunks'
import type { AppThunk } from '../../redux/types'
import { useConfirmRequest } from '../account/useConfirmRequest'
import { MEMBER_ACTION_ICONS, type MemberAction } from './memberActionIcons'

const DESTRUCTIVE_ACTIONS: readonly MemberAction[] = ['ban', 'remove', 'removeLastAdult']

type Confirmation = Promise<boolean | undefined>

/** Each function asks its question, sends its request, and resolves to true if that succeeded. */
type MemberRequests = {
  confirmLink: (member: Member, relative: Member) => Confirmation
  confirmMuted: (member: Member, isMuted: boolean) => Confirmation
  confirmNewCode: (removedMember: Member) => Confirmation
  confirmReadmission: (member: Member) => Confirmation
  confirmRemoval: (member: Member) => Confirmation
  /** `action` selects the wording, which defaults to that of `role`. */
  confirmRole: (member: Member, role: Role, action?: MemberAction) => Confirmation
  confirmUnlink: (member: Member) => Confirmation
}

export function useMemberRequests(packId: string): MemberRequests {
  const { t } = useTranslation()
  const confirmRequest = useConfirmRequest()
  const store = useAppStore()

  function getKey(member: Member): MemberKey {
    return { packId, memberId: member.id }
  }

  function getRemovalAction(member: Member): MemberAction {
    if (member.hasLeft) {
      return 'ban'
    }
    const relatives = listRelatives(selectActiveMembers(store.getState(), packId), member)
    return relatives.length > 0 ? 'remove' : 'removeLastAdult'
  }

  function confirmAction(
    action: MemberAction,
    request: AppThunk<Promise<void>>,
    member: Member,
    relative?: Member,
  ): Confirmation {
    const names = { name: member.displayName, relativeName: relative?.displayName }
    return confirmRequest(request, {
      ...t(`members.questions.${action}`, { ...names, returnObjects: true }),
      icon: MEMBER_ACTION_ICONS[action],
      isDestructive: DESTRUCTIVE_ACTIONS.includes(action),
    })
  }

  return {
    confirmLink: (member, relative) =>
      confirmAction('link', linkHouseholds(getKey(member), relative.id), member, relative),
    confirmMuted: (member, isMuted) =>
      confirmAction(isMuted ? 'mute' : 'unmute', setMemberMuted(getKey(member), isMuted), member),
    confirmNewCode: (member) => confirmAction('newCode', rotateInviteCode(packId), member),
    confirmReadmission: (member) =>
      confirmAction(member.hasLeft ? 'unban' : 'readmit', readmitMember(getKey(member)), member),
    confirmRemoval: (member) =>
      confirmAction(getRemovalAction(member), removeMember(getKey(member)), member),
    confirmRole: (member, role, action = role) =>
      confirmAction(action, changeMemberRole(getKey(member), role), member),
    confirmUnlink: (member) => confirmAction('unlink', unlinkHousehold(getKey(member)), member),
  }
}
