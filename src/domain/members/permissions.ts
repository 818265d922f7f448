import type { Member, Role } from '../../generated/api'
import { type DenDirectory, listCurrentDenIds } from '../dens/denDirectory'
import type { LocalDate } from '../time/localTime'
import { ROLES } from './memberList'

type RoleHolder = Pick<Member, 'id' | 'role'>

/** True if `actor` may mute or remove `member`. Only a leader manages a leader. */
export function canModerateMember(actor: RoleHolder, member: RoleHolder): boolean {
  const hasSufficientRole =
    actor.role === 'leader' || (actor.role === 'coleader' && member.role !== 'leader')
  return hasSufficientRole && actor.id !== member.id
}

/** The roles that `actor` may give `member`. A co-leader may only demote a co-leader. */
export function listAssignableRoles(actor: RoleHolder, member: RoleHolder): Role[] {
  if (actor.role === 'leader') {
    return ROLES.filter((role) => role !== member.role)
  }
  return actor.role === 'coleader' && member.role === 'coleader' ? ['parent'] : []
}

export function isLastLeader(member: RoleHolder, members: readonly RoleHolder[]): boolean {
  return (
    member.role === 'leader' &&
    !members.some(({ id, role }) => role === 'leader' && id !== member.id)
  )
}

/** True for a leader, a co-leader, and a parent who has a title or leads a den that has not ended. */
export function isVolunteer(
  { ledDenIds, role, title }: Pick<Member, 'ledDenIds' | 'role' | 'title'>,
  directory: DenDirectory,
  today: LocalDate,
): boolean {
  return (
    role !== 'parent' || title !== '' || listCurrentDenIds(directory, ledDenIds, today).length > 0
  )
}
