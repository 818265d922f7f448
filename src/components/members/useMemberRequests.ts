import { useTranslation } from 'react-i18next'

import type { MemberKey } from '../../api/members'
import type { Member, Role } from '../../generated/api'
import {
  changeMemberRole,
  linkHouseholds,
  readmitMember,
  removeMember,
  setMemberMuted,
  unlinkHousehold,
} from '../../redux/members/memberThunks'
import { rotateInviteCode } from '../../redux/packs/packThunks'
import type { AppThunk } from '../../redux/types'
import { useConfirmRequest } from '../account/useConfirmRequest'
import { MEMBER_ACTION_ICONS, type MemberAction } from './memberActionIcons'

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

  function getKey(member: Member): MemberKey {
    return { packId, memberId: member.id }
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
      isDestructive: action === 'remove',
    })
  }

  return {
    confirmLink: (member, relative) =>
      confirmAction('link', linkHouseholds(getKey(member), relative.id), member, relative),
    confirmMuted: (member, isMuted) =>
      confirmAction(isMuted ? 'mute' : 'unmute', setMemberMuted(getKey(member), isMuted), member),
    confirmNewCode: (member) => confirmAction('newCode', rotateInviteCode(packId), member),
    confirmReadmission: (member) => confirmAction('readmit', readmitMember(getKey(member)), member),
    confirmRemoval: (member) => confirmAction('remove', removeMember(getKey(member)), member),
    confirmRole: (member, role, action = role) =>
      confirmAction(action, changeMemberRole(getKey(member), role), member),
    confirmUnlink: (member) => confirmAction('unlink', unlinkHousehold(getKey(member)), member),
  }
}
