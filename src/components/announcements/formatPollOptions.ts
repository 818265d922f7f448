import { formatStandaloneDate } from '../../domain/time/formatting'
import type { Poll } from '../../generated/api'

export function formatPollOptions({ kind, options }: Poll): string[] {
  return kind === 'date' ? options.map((date) => formatStandaloneDate(date)) : options
}
