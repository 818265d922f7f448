import { useTranslation } from 'react-i18next'

import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import type { NoticeSubject } from '../../domain/notices/reach'
import { joinDetails } from '../../domain/text'
import { selectEvent } from '../../redux/calendar/calendarSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectHasChange, selectIsChangeUnsent } from '../../redux/notices/noticeSelectors'
import { selectAnnouncement } from '../../redux/notices/reachSelectors'
import { useFormatEventTimes } from '../hooks/useFormatEventTimes'
import { formatUserName } from '../members/memberDisplay'
import { useFormatChanges } from './useFormatChanges'

export type NoticeContent = {
  /** Empty for an announcement. */
  events: ResolvedEvent[]
  headline: string
  /** The reason, the new time and location, or the announcement. It may be empty. */
  excerpt: string
  /** Writes the whole message in the active language, for a text or the share sheet. */
  formatText: () => string
  isUnsent: boolean
}

/** Undefined if the subject was deleted, or its change was rejected. */
export function useNoticeContent(subject: NoticeSubject): NoticeContent | undefined {
  const { t } = useTranslation()
  const formatChanges = useFormatChanges()
  const formatEventTimes = useFormatEventTimes()
  const message = useAppSelector((state) => selectAnnouncement(state, subject))
  const events = useShallowSelector((state) =>
    ('eventIds' in subject ? subject.eventIds : [])
      .flatMap((eventId) => selectEvent(state, eventId) ?? [])
      .filter(({ canceledAt, id }) => canceledAt || selectHasChange(state, id)),
  )
  const isUnsent = useAppSelector((state) =>
    events.some(({ id }) => selectIsChangeUnsent(state, id)),
  )

  function formatExcerpt(event: ResolvedEvent): string {
    return event.canceledAt
      ? event.cancelReason && t('notices.quote', { text: event.cancelReason })
      : joinDetails(formatEventTimes(event), event.location)
  }

  if (message) {
    const headline = t('notices.headlines.announcement', { name: formatUserName(message.sender) })
    const excerpt = t('notices.quote', { text: message.body.replace(/\s+/g, ' ') })
    return { events, excerpt, headline, isUnsent, formatText: () => message.body }
  }
  const [firstEvent] = events
  if (!firstEvent) {
    return undefined
  }
  const kind = events.every(({ canceledAt }) => canceledAt) ? 'canceled' : 'changed'
  return {
    events,
    excerpt: new Set(events.map(formatExcerpt)).size === 1 ? formatExcerpt(firstEvent) : '',
    headline: t(`notices.headlines.${kind}`, { count: events.length, title: firstEvent.title }),
    isUnsent,
    formatText: () => formatChanges(events),
  }
}
