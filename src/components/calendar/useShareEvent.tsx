import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useTranslation } from 'react-i18next'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { buildEventFile } from '../../domain/calendar/eventFile'
import { calculateReplyByDate } from '../../domain/events/replyByDate'
import { joinLines } from '../../domain/text'
import { useServices } from '../../global/services/ServicesContext'
import { selectFeedSheetsByEventId } from '../../redux/feeds/feedSelectors'
import { useAppStore } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import { useFormatEventTimes } from '../hooks/useFormatEventTimes'
import ModalSharePreview from '../sharing/ModalSharePreview'
import { useConfirm } from '../sheets/useConfirm'
import { useShowSheet } from '../sheets/useShowSheet'
import { buildEventText } from './eventText'

/** Each function previews what it shares, then opens the share sheet. */
type ShareEvent = {
  shareEventFile: (event: CalendarEvent) => void
  shareEventText: (event: CalendarEvent) => void
}

export function useShareEvent(): ShareEvent {
  const { t } = useTranslation()
  const { share } = useServices()
  const store = useAppStore()
  const clock = useClockFormat()
  const confirm = useConfirm()
  const showSheet = useShowSheet()
  const formatEventTimes = useFormatEventTimes()

  function shareEventFile(event: CalendarEvent): void {
    const { cancelReason, familyDetails, location, title } = event
    confirm({
      confirmLabel: t('calendar.share.confirm'),
      icon: CalendarPlus,
      message: joinLines(title, formatEventTimes(event), location, cancelReason, familyDetails),
      onConfirm: () => share.shareFile(buildEventFile(event, new Date().toISOString())),
      title: t('events.share.fileTitle'),
    })
  }

  function shareEventText(event: CalendarEvent): void {
    const state = store.getState()
    const text = buildEventText({
      clock,
      event,
      replyByDate: calculateReplyByDate(event, selectTimeZone(state)),
      sheets: selectFeedSheetsByEventId(state).get(event.id) ?? [],
      timesText: formatEventTimes(event),
    })
    const description = t('events.share.description')
    const versions = [{ description, label: t('sharing.families.label'), text }]
    showSheet((close) => (
      <ModalSharePreview onClose={close} title={t('calendar.share.title')} versions={versions} />
    ))
  }

  return { shareEventFile, shareEventText }
}
