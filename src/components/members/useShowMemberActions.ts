import { useTranslation } from 'react-i18next'

import { listRelatives } from '../../domain/members/households'
import { canModerateMember, listAssignableRoles } from '../../domain/members/permissions'
import type { Member, Membership, Role } from '../../generated/api'
import { useAppSelector, useAppStore } from '../../redux/hooks'
import { selectActiveMembers } from '../../redux/members/memberSelectors'
import { selectMembership } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import type { SheetAction } from '../sheets/ModalActions'
import { useShowActions } from '../sheets/useShowActions'
import { MEMBER_ACTION_ICONS, type MemberAction } from './memberActionIcons'
import { useChooseMember } from './useChooseMember'
import { useLastLeaderGate } from './useLastLeaderGate'
import { useLeavePack } from './useLeavePack'
import { useMemberDetailActions } from './useMemberDetailActions'
import { useMemberRequests } from './useMemberRequests'
import { usePhoneActions } from './usePhoneActions'

type MenuAction = Exclude<
  MemberAction,
  'ban' | 'denLeader' | 'newCode' | 'removeLastAdult' | 'unban'
>
type MenuEntry = SheetAction | false

/** Returns a function that opens the menu of what `actor` may do with a member. */
export function useShowMemberActions(actor: Membership): (member: Member) => void {
  const { pack } = actor
  const { t } = useTranslation()
  const store = useAppStore()
  const showActions = useShowActions()
  const chooseMember = useChooseMember(pack.id)
  const listDetailActions = useMemberDetailActions(actor)
  const listPhoneActions = usePhoneActions()
  const requests = useMemberRequests(pack.id)
  const requireOtherLeader = useLastLeaderGate()
  const confirmLeaving = useLeavePack()
  const members = useAppSelector((state) => selectActiveMembers(state, pack.id))
  const isOffline = useAppSelector(selectIsOffline)

  function buildEntry(action: MenuAction, onPress: () => void): SheetAction {
    return {
      icon: MEMBER_ACTION_ICONS[action],
      isDisabled: isOffline,
      label: t(`members.actions.${action}`),
      onPress,
      tone: action === 'leave' || action === 'remove' ? 'danger' : 'primary',
    }
  }

  function buildRoleEntry(member: Member, role: Role): SheetAction {
    if (member.id !== actor.id) {
      return buildEntry(role, () => requests.confirmRole(member, role))
    }
    const action = role === 'parent' ? 'stepDownToParent' : 'stepDownToColeader'
    return buildEntry(action, async () => {
      if ((await requireOtherLeader(pack.id)) && selectMembership(store.getState(), pack.id)) {
        await requests.confirmRole(member, role, action)
      }
    })
  }

  function buildHouseholdEntries(member: Member): MenuEntry[] {
    const candidates = members.filter(({ householdId }) => householdId !== member.householdId)
    async function chooseRelative(): Promise<void> {
      const relative = await chooseMember(t('members.actions.link'), candidates)
      if (relative) {
        await requests.confirmLink(member, relative)
      }
    }
    return [
      candidates.length > 0 && buildEntry('link', chooseRelative),
      listRelatives(members, member).length > 0 &&
        buildEntry('unlink', () => requests.confirmUnlink(member)),
    ]
  }

  function buildMuteEntry(member: Member): SheetAction {
    const isMuted = member.mutedAt !== null
    return buildEntry(isMuted ? 'unmute' : 'mute', () => requests.confirmMuted(member, !isMuted))
  }

  async function confirmRemoval(member: Member): Promise<void> {
    if (await requests.confirmRemoval(member)) {
      await requests.confirmNewCode(member)
    }
  }

  function buildEntries(member: Member): MenuEntry[] {
    if (member.isBanned) {
      return [buildEntry('readmit', () => requests.confirmReadmission(member))]
    }
    if (member.hasLeft) {
      return [buildEntry('remove', () => confirmRemoval(member))]
    }
    const canModerate = canModerateMember(actor, member)
    return [
      ...listDetailActions(member),
      ...listPhoneActions(member.id === actor.id ? '' : member.phoneNumber),
      ...buildHouseholdEntries(member),
      canModerate && buildMuteEntry(member),
      ...listAssignableRoles(actor, member).map((role) => buildRoleEntry(member, role)),
      canModerate && buildEntry('remove', () => confirmRemoval(member)),
      member.id === actor.id && buildEntry('leave', () => confirmLeaving(pack)),
    ]
  }

  return (member) => showActions(member.displayName, buildEntries(member))
}
