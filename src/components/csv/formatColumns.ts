import type { Table } from '../../domain/csv/table'
import { i18n } from '../../global/translations/i18n'

const SAMPLE_COUNT = 2

export function formatColumnLabel({ headers, shape }: Table, index: number | undefined): string {
  if (index === undefined) {
    return i18n.t('scouts.columns.none')
  }
  const key = shape === 'transposed' ? 'numberedRow' : 'numbered'
  return headers[index]?.label || i18n.t(`scouts.columns.${key}`, { number: index + 1 })
}

/** "Tobin F., Wren Q. …" */
export function formatSamples(values: readonly string[]): string {
  const distinctValues = [...new Set(values)].filter(Boolean)
  const text = distinctValues.slice(0, SAMPLE_COUNT).join(', ')
  return distinctValues.length > SAMPLE_COUNT ? `${text}\u00a0…` : text
}
