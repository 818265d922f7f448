import type { EventNotice, NoticeValues } from '../../generated/api'

/**
 * Identifies what families need to know of an event. It also substitutes for the id of a notice
 * that the server has not created yet, so that a leader can mark families offline.
 */
export function buildChangeKey(
  eventId: string,
  { canceledAt, location, start }: NoticeValues,
): string {
  return canceledAt ? `${eventId}/canceled` : `${eventId}/${start}/${location}`
}

/** Returns undefined if `id` is the id of a stored notice. */
export function getChangeKeyEventId(id: string): string | undefined {
  return id.includes('/') ? id.split('/')[0] : undefined
}

export function findNoticeByKey(
  notices: readonly EventNotice[],
  changeKey: string,
): EventNotice | undefined {
  return notices.find(({ event, eventId }) => buildChangeKey(eventId, event) === changeKey)
}

/** Replaces each change key in `ids` that has a stored notice with that notice's id. */
export function resolveNoticeIds(
  notices: readonly EventNotice[],
  ids: readonly string[],
): string[] {
  return ids.map((id) => findNoticeByKey(notices, id)?.id ?? id)
}
