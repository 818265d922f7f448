import { getDayStart } from './dateValues'

/** Formats times for ParsedEvent. A calendar has few distinct days and times of day. */
export class TimeFormatter {
  private readonly dates = new Map<number, string>()
  private readonly timesOfDay = new Map<number, string>()

  formatDate(dayMs: number): string {
    let text = this.dates.get(dayMs)
    if (text === undefined) {
      text = new Date(dayMs).toISOString().slice(0, 10)
      this.dates.set(dayMs, text)
    }
    return text
  }

  formatInstant(instantMs: number): string {
    const dayMs = getDayStart(instantMs)
    let timeText = this.timesOfDay.get(instantMs - dayMs)
    if (timeText === undefined) {
      timeText = `${new Date(instantMs - dayMs).toISOString().slice(10, 19)}Z`
      this.timesOfDay.set(instantMs - dayMs, timeText)
    }
    return this.formatDate(dayMs) + timeText
  }
}
