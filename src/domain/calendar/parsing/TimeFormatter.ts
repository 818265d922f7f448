import { DAY_MS } from '../../time/localTime'

/** Formats times for ParsedEvent. A calendar has few distinct days and times of day. */
export class TimeFormatter {
  private readonly dates: Record<number, string> = {}
  private readonly timesOfDay: Record<number, string> = {}

  formatDate(timeMs: number): string {
    return (this.dates[Math.floor(timeMs / DAY_MS)] ??= formatIso(timeMs).slice(0, 10))
  }

  formatInstant(timeMs: number): string {
    const timeText = (this.timesOfDay[timeMs % DAY_MS] ??= `${formatIso(timeMs).slice(10, 19)}Z`)
    return this.formatDate(timeMs) + timeText
  }
}

function formatIso(timeMs: number): string {
  return new Date(timeMs).toISOString()
}
