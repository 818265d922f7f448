import type { MeetingPattern } from '../../domain/calendar/meetingPattern'
import { WEEK_ORDINALS } from '../../domain/calendar/repeatRule'
import { joinDetails } from '../../domain/text'
import { formatWeekday } from '../../domain/time/formatting'
import type { AdventurePart } from '../../domain/yearPlan/adventureParts'
import { i18n } from '../../global/translations/i18n'

/** "Council Fire · 1 of 2" */
export function formatPart({ adventure, partCount, partNumber }: AdventurePart): string {
  const position = i18n.t('common.countOf', { total: partCount, value: partNumber })
  return joinDetails(adventure.name, partCount > 1 && position)
}

/** "1st and 3rd Thursdays" */
export function formatPattern({ frequency, ordinals, weekday }: MeetingPattern): string {
  const names = WEEK_ORDINALS.filter((ordinal) => ordinals.includes(ordinal)).map((ordinal) =>
    i18n.t(`calendar.repeat.ordinals.${ordinal}`),
  )
  const key = frequency === 'monthly' && names.length > 1 ? 'severalWeeks' : frequency
  return i18n.t(`yearPlan.patterns.${key}`, {
    firstWeeks: names.slice(0, -1).join(', '),
    lastWeek: names.at(-1),
    weekday: formatWeekday(weekday, 'longWeekday'),
  })
}
