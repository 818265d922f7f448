import type { HouseholdProfile, Member, RespondingHousehold } from '../../generated/api'
import { groupBy } from '../collections'
import { isInitial, splitFullName } from '../scouts/names'
import { collapseWhitespace, normalizeText } from '../text'

/** `key` identifies the pair of households, in either order. */
type LinkSuggestion = { key: string; member: Member; relative: Member }
type ProfileSuggestion = { household: UnregisteredHousehold; key: string; member: Member }

/** A family without the app. */
export type UnregisteredHousehold = RespondingHousehold & { profile: HouseholdProfile }

export function isUnregistered(household: RespondingHousehold): household is UnregisteredHousehold {
  return household.profile !== null
}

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
  for (const group of groupByLastName(members).values()) {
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

/** Returns the first adult who shares a last name with a family without the app. */
export function findProfileSuggestion(
  members: readonly Member[],
  households: readonly UnregisteredHousehold[],
  dismissedKeys: readonly string[],
): ProfileSuggestion | undefined {
  const membersByLastName = groupByLastName(members)
  return households
    .flatMap((household) =>
      (membersByLastName.get(getLastNameKey(household.profile.name)) ?? []).map((member) => ({
        household,
        key: `${household.id}/${member.householdId}`,
        member,
      })),
    )
    .find(({ key }) => !dismissedKeys.includes(key))
}

function groupByLastName(members: readonly Member[]): Map<string, Member[]> {
  const groups = groupBy(members, ({ displayName }) => getLastNameKey(displayName))
  groups.delete('')
  return groups
}

/** Returns '' for a name that has no last name, or only its initial. */
function getLastNameKey(name: string): string {
  const { lastName } = splitFullName(collapseWhitespace(name))
  const lastWord = lastName.split(' ').at(-1) ?? ''
  return isInitial(lastWord) ? '' : normalizeText(lastWord)
}

function buildSuggestionKey(member: Member, relative: Member): string {
  return [member.householdId, relative.householdId].sort().join('/')
}
