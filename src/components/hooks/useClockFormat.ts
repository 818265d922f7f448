import { useMemo } from 'react'

import { type ClockFormat, createClockFormat } from '../../domain/time/formatting'
import { useServices } from '../../global/services/ServicesContext'

/** Formatters that follow the phone's 12- or 24-hour setting. */
export function useClockFormat(): ClockFormat {
  const uses24HourClock = useServices().locale.uses24HourClock()
  return useMemo(() => createClockFormat(uses24HourClock), [uses24HourClock])
}
