import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { type DenDirectory, listDens } from '../../domain/dens/denDirectory'
import { i18n } from '../../global/translations/i18n'
import { formatShortDen } from '../dens/denDisplay'

/** Returns a label that fits a day of the month grid: a type, a den, or the title's first word. */
export function formatEntryLabel(entry: CalendarEntry, directory: DenDirectory): string {
  const { denIds, startDate, title, type } = entry
  if (type === 'campout' || type === 'derby' || type === 'pack_night') {
    return i18n.t(`calendar.month.types.${type}`)
  }
  const dens = type === 'den_meeting' ? listDens(directory, denIds, startDate) : []
  if (dens.length > 1) {
    return i18n.t('calendar.month.denCount', { count: dens.length })
  }
  return dens[0] ? formatShortDen(dens[0]) : title.replace(/\s.*/, '')
}
