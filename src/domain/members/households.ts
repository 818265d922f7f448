import type { Member, RespondingHousehold } from '../../generated/api'
import { groupBy } from '../collections'
import { collapseWhitespace, isInitial, splitFullName } from '../scouts/names'
import { normalizeText } from '../text'

/** `key` identifies the pair of households, in either order. */
export type LinkSuggestion = { key: string; member: Member; relative: Member }

/** The other adults of `member`'s household. */
export function listRelatives(members: readonly Member[], member: Member): Member[] {
  return members.filter(
    ({ householdId, id }) => householdId === member.householdId && id !== member.id,
  )
}

/** If all `names` end with the same word, removes it from all but the last name in the list. */
export function omitRepeatedLastName(names: readonly string[]): readonly string[] {
  const suffix = / \S+$/.exec(names.at(-1) ?? '')?.[0]
  if (!suffix || !names.every((name) => name.endsWith(suffix))) {
    return names
  }
  return names.map((name, index) =>
    index < names.length - 1 ? name.slice(0, -suffix.length) : name,
  )
}

/** True if the household has an adult, other than the user, whom a notification can reach. */
export function canNotifyHousehold(
  household: RespondingHousehold,
  ownHouseholdId?: string,
): boolean {
  return household.memberNames.length > (household.id === ownHouseholdId ? 1 : 0)
}

/** Returns the first two adults who share a last name but not a household. */
export function findLinkSuggestion(
  members: readonly Member[],
  dismissedKeys: readonly string[],
): LinkSuggestion | undefined {
  const membersByLastName = groupBy(members, getLastNameKey)
  membersByLastName.delete('')
  for (const group of membersByLastName.values()) {
    for (const relative of group) {
      const member = group.find(
        (candidate) =>
          candidate.householdId !== relative.householdId &&
          !dismissedKeys.includes(buildSuggestionKey(candidate, relative)),
      )
      if (member) {
        return { key: buildSuggestionKey(member, relative), member, relative }
      }
    }
  }
  return undefined
}

/** Returns '' for a name that has no last name, or only its initial. */
function getLastNameKey({ displayName }: Member): string {
  const { lastName } = splitFullName(collapseWhitespace(displayName))
  const lastWord = lastName.split(' ').at(-1) ?? ''
  return isInitial(lastWord) ? '' : normalizeText(lastWord)
}

function buildSuggestionKey(member: Member, relative: Member): string {
  return [member.householdId, relative.householdId].sort().join('/')
}
