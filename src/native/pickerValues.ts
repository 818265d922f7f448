import moment from 'moment'

import { DATE_FORMAT, TIME_FORMAT } from '../domain/time/localTime'
import type { DateTimePickerProps } from '../global/services/Services'

type Mode = DateTimePickerProps['mode']

/** Noon and mid-January avoid the hours that daylight saving skips. */
export function parsePickerValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`)
}

export function formatPickerValue(mode: Mode, date: Date): string {
  return moment(date).format(mode === 'date' ? DATE_FORMAT : TIME_FORMAT)
}
