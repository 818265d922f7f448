import { useTranslation } from 'react-i18next'

import { convertToLocalTimes } from '../../domain/calendar/eventTimes'
import { calculatePlanStart } from '../../domain/calendar/planTimes'
import { TRIP_FIELDS } from '../../domain/campouts/trip'
import { describeDen } from '../../domain/dens/denDirectory'
import { getDefinition } from '../../domain/records/definitions'
import type { AnyField } from '../../domain/records/fields'
import { findRecordLabel } from '../../domain/records/labels'
import { REFERENCES } from '../../domain/records/references'
import { getRules } from '../../domain/records/rules'
import { getRecord, type Tables } from '../../domain/records/tables'
import type { Values } from '../../domain/records/values'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { addDays, convertToLocal, type LocalDateTime } from '../../domain/time/localTime'
import type { RecordType, RunBlock } from '../../generated/api'
import { useAppSelector, useAppStore } from '../../redux/hooks'
import { selectRunnerName } from '../../redux/live/liveSelectors'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { formatDen } from '../dens/denDisplay'
import { useClockFormat } from '../hooks/useClockFormat'
import { useToday } from '../hooks/useToday'
import { formatRunBlocks } from '../live/runDisplay'

type FormatField = (recordType: RecordType, name: string, values: Values) => string

/** The fields that follow the record's event while they are empty. */
const EVENT_OWNED_FIELDS: Partial<Record<RecordType, readonly string[]>> = {
  campout: TRIP_FIELDS,
  meeting: ['date', 'startTime', 'title'],
}

/** The translations of the values of enum fields. */
const CHOICE_KEYS = ['calendar.eventTypes', 'library.kinds', 'meetings.blockTypes'] as const

/** Returns a function that formats one field of a record. `tables` holds the referenced records. */
export function useFormatField(tables: Tables, timeZone: string): FormatField {
  const { t } = useTranslation()
  const { formatTime } = useClockFormat()
  const store = useAppStore()
  const today = useToday()
  const { yearStartMonth } = useAppSelector(selectPackProfile)

  function formatDateTime({ date, time }: LocalDateTime): string {
    return `${formatDate(date, 'full')}, ${formatTime(time)}`
  }

  function formatFlag(value: unknown): string {
    return t(value ? 'records.values.yes' : 'records.values.no')
  }

  function formatChoice(value: string, choices: readonly string[]): string {
    const labelSets = CHOICE_KEYS.map((key): Partial<Record<string, string>> =>
      t(key, { returnObjects: true }),
    )
    return labelSets.find((labels) => choices.every((choice) => choice in labels))?.[value] ?? value
  }

  function formatReference(recordType: RecordType, id: string): string {
    const event = recordType === 'event' ? getRecord(tables, 'event', id) : undefined
    // The events of a series have one title.
    if (event) {
      return joinDetails(event.title, formatDate(convertToLocalTimes(event, timeZone).startDate))
    }
    const den = recordType === 'den' ? getRecord(tables, 'den', id) : undefined
    return den
      ? formatDen(describeDen(den, today, yearStartMonth))
      : findRecordLabel(tables, recordType, getRecord(tables, recordType, id))
  }

  function formatValue(field: AnyField, value: unknown, referencedType?: RecordType): string {
    if (value === null || field.isInternal) {
      return ''
    }
    switch (field.kind) {
      case 'boolean':
        return formatFlag(value)
      case 'date':
        return formatDate(String(value), 'full')
      case 'enum':
        return formatChoice(String(value), field.choices)
      case 'id':
        return referencedType ? formatReference(referencedType, String(value)) : ''
      case 'list':
        return (value as unknown[])
          .map((item) => formatValue(field.item, item, referencedType))
          .join(field.item.kind === 'object' ? '\n' : ', ')
      case 'object':
        return joinDetails(
          ...Object.entries(field.fields).map(([name, nestedField]) =>
            formatValue(nestedField, (value as Values)[name]),
          ),
        )
      case 'time':
        return formatTime(String(value))
      case 'timestamp':
        return formatDateTime(convertToLocal(String(value), timeZone))
      default:
        return String(value)
    }
  }

  return (recordType, name, values) => {
    const field = getDefinition(recordType).fields[name]
    const value = values[name]
    // Such a timestamp records that an action, such as publishing, was done.
    if (field?.kind === 'timestamp' && getRules(recordType).lastWriteFields.includes(name)) {
      return formatFlag(value)
    }
    // An all-day event stores UTC midnights with an exclusive end.
    if (field?.kind === 'timestamp' && values.isAllDay) {
      return formatDate(addDays(String(value).slice(0, 10), name === 'end' ? -1 : 0), 'full')
    }
    const event = values.eventId ? getRecord(tables, 'event', String(values.eventId)) : undefined
    if (name === 'startOffsetMinutes') {
      return event && value !== null
        ? formatDateTime(calculatePlanStart(event, Number(value), timeZone))
        : t('records.values.empty')
    }
    if (event && !value && EVENT_OWNED_FIELDS[recordType]?.includes(name)) {
      return t('records.values.fromEvent')
    }
    if (name === 'runnerUserId') {
      return selectRunnerName(store.getState(), value as string | null) || t('live.anotherLeader')
    }
    if (recordType === 'meetingRun' && name === 'blocks') {
      return formatRunBlocks(value as RunBlock[])
    }
    if (recordType === 'meetingRun' && value === null) {
      return t('records.values.stillRunning')
    }
    if (name === 'checkedHouseholdIds' || name === 'readinessChecks') {
      return t('records.values.checkedCount', { count: (value as string[]).length })
    }
    const reference = REFERENCES.find((entry) => entry.from === recordType && entry.field === name)
    return (field && formatValue(field, value, reference?.to)) || t('records.values.empty')
  }
}
