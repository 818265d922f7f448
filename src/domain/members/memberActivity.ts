import type { Member } from '../../generated/api'
import { sortBy } from '../collections'

export type MemberActivity = {
  kind: 'joined' | 'left' | 'rejoined' | 'removed'
  member: Member
  timestamp: string
}

/** Each member's first join, last return and departure, newest first. */
export function listMemberActivity(members: readonly Member[]): MemberActivity[] {
  const entries = members.flatMap((member): MemberActivity[] => [
    { kind: 'joined', member, timestamp: member.joinedAt },
    { kind: 'rejoined', member, timestamp: member.rejoinedAt ?? '' },
    { kind: member.hasLeft ? 'left' : 'removed', member, timestamp: member.removedAt ?? '' },
  ])
  const datedEntries = entries.filter(({ timestamp }) => timestamp !== '')
  return sortBy(datedEntries, ({ timestamp }) => timestamp).reverse()
}
