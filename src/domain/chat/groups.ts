import type { GroupInputRequest, PatchedGroupUpdateRequest } from '../../generated/api'

/** Returns only what the form changed, so that saving reverts nothing that happened meanwhile. */
export function buildGroupUpdate(
  shownGroup: GroupInputRequest,
  { name, userIds }: GroupInputRequest,
): PatchedGroupUpdateRequest {
  return {
    name: name === shownGroup.name ? undefined : name,
    addedUserIds: userIds.filter((id) => !shownGroup.userIds.includes(id)),
    removedUserIds: shownGroup.userIds.filter((id) => !userIds.includes(id)),
  }
}
