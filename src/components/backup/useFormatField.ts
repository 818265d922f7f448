import { useTranslation } from 'react-i18next'

import type { Preferences } from '../../domain/settings/preferences'
import { formatDate } from '../../domain/time/formatting'
import { addDays } from '../../domain/time/localTime'
import type { TemplateBlock } from '../../generated/api'
import { useClockFormat } from '../hooks/useClockFormat'
import { useFormatTimestamp } from './useFormatTimestamp'

/** Returns a function that formats one field of a validated record for display. */
export function useFormatField(): (field: string, record: Record<string, unknown>) => string {
  const { t } = useTranslation()
  const { formatTime } = useClockFormat()
  const formatTimestamp = useFormatTimestamp()

  function formatBlock({ minutes, title }: TemplateBlock): string {
    return `${title} (${t('common.minutes', { count: minutes })})`
  }

  return (field, record) => {
    const value = record[field]
    const text = Array.isArray(value) ? value.join(', ') : String(value ?? '')
    if (typeof value === 'boolean') {
      return t(value ? 'backup.values.yes' : 'backup.values.no')
    }
    switch (field) {
      case 'canceledAt':
      case 'completedAt':
      case 'publishedAt':
        return t(value ? 'backup.values.yes' : 'backup.values.no')
      case 'start':
      case 'end':
      case 'depart':
      case 'return':
        // An all-day event stores UTC midnights with an exclusive end.
        return record.isAllDay
          ? formatDate(addDays(text.slice(0, 10), field === 'end' ? -1 : 0), 'full')
          : formatTimestamp(text)
      case 'date':
        return formatDate(text, 'full')
      case 'startTime':
        return formatTime(text)
      case 'appearance':
        return t(`settings.appearance.${value as Preferences['appearance']}`)
      case 'blocks':
        return (value as TemplateBlock[]).map(formatBlock).join(', ') || t('backup.values.empty')
      case 'readinessChecks':
        return t('backup.values.checkedCount', { count: (value as string[]).length })
      default:
        return text || t('backup.values.empty')
    }
  }
}
