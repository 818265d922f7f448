import type { Membership } from '../../generated/api'
import type { PackProfile } from '../settings/settingsSlice'
import type { RootState } from '../types'

export function selectMemberships(state: RootState): Membership[] {
  return state.packs.memberships
}

export function selectActivePackId(state: RootState): string | null {
  return state.packs.activePackId
}

export function selectMembership(state: RootState, packId: string | null): Membership | undefined {
  return selectMemberships(state).find(({ pack }) => pack.id === packId)
}

export function selectLeadsPack(state: RootState, packId: string): boolean {
  const role = selectMembership(state, packId)?.role
  return role === 'leader' || role === 'coleader'
}

export function selectActiveMembership(state: RootState): Membership | undefined {
  return selectMembership(state, selectActivePackId(state))
}

/** False for leaders, co-leaders, and anyone working with this phone's own records. */
export function selectIsParent(state: RootState): boolean {
  return selectActiveMembership(state)?.role === 'parent'
}

/** Changes with the active pack, and when the user starts or stops leading it. */
export function selectAccessKey(state: RootState): string {
  return `${selectActivePackId(state)}/${selectIsParent(state) ? 'parent' : 'planner'}`
}

/** The active pack, or the local profile when there is none. */
export function selectPackProfile(state: RootState): PackProfile {
  return selectActiveMembership(state)?.pack ?? state.settings.localProfile
}

export function selectTimeZone(state: RootState): string {
  return selectPackProfile(state).timeZone
}

/** `ownerId` is the id of a pack or of the local profile. */
export function selectOwnerTimeZone(state: RootState, ownerId: string): string {
  return (selectMembership(state, ownerId)?.pack ?? state.settings.localProfile).timeZone
}
