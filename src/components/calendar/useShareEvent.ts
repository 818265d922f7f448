import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import Megaphone from 'lucide-react-native/icons/megaphone'
import { useTranslation } from 'react-i18next'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { buildEventFile } from '../../domain/calendar/eventFile'
import { useServices } from '../../global/services/ServicesContext'
import { useConfirm } from '../sheets/useConfirm'
import { useFormatEventTimes } from './useFormatEventTimes'

/** Each function previews what it shares, then opens the share sheet. */
type ShareEvent = {
  shareCancellation: (event: CalendarEvent) => void
  shareEventFile: (event: CalendarEvent) => void
}

export function useShareEvent(): ShareEvent {
  const { t } = useTranslation()
  const { share } = useServices()
  const confirm = useConfirm()
  const formatEventTimes = useFormatEventTimes()

  function shareCancellation(event: CalendarEvent): void {
    const text = joinLines(
      t('calendar.cancel.headline', { title: event.title }),
      formatEventTimes(event),
      event.cancelReason,
    )
    confirm({
      cancelLabel: t('common.notNow'),
      confirmLabel: t('calendar.cancel.shareMessage'),
      icon: Megaphone,
      message: text,
      onConfirm: () => share.shareText(text),
      title: t('calendar.cancel.shareTitle'),
    })
  }

  function shareEventFile(event: CalendarEvent): void {
    const { cancelReason, familyDetails, location, title } = event
    confirm({
      confirmLabel: t('calendar.share.confirm'),
      icon: CalendarPlus,
      message: joinLines(title, formatEventTimes(event), location, cancelReason, familyDetails),
      onConfirm: () => share.shareFile(buildEventFile(event, new Date().toISOString())),
      title: t('calendar.share.title'),
    })
  }

  return { shareCancellation, shareEventFile }
}

function joinLines(...lines: string[]): string {
  return lines.filter(Boolean).join('\n')
}
