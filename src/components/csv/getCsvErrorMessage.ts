import { CsvError } from '../../domain/csv/CsvError'
import { i18n } from '../../global/translations/i18n'

export function getCsvErrorMessage(error: unknown): string {
  return error instanceof CsvError
    ? i18n.t(`scouts.csv.errors.${error.code}`, error.details)
    : i18n.t('scouts.csv.errors.unreadable')
}
