import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point'
import { useTranslation } from 'react-i18next'

import { CsvError } from '../../domain/csv/CsvError'
import { decodeCsv } from '../../domain/csv/decodeCsv'
import { MAX_IMPORT_BYTES } from '../../domain/limits'
import { useServices } from '../../global/services/ServicesContext'
import { useConfirm } from '../sheets/useConfirm'
import { getCsvErrorMessage } from './getCsvErrorMessage'

const MAX_IMPORT_MEGABYTES = MAX_IMPORT_BYTES / 1024 / 1024

type PickCsv = <Result>(parseText: (text: string) => Result) => Promise<Result | undefined>

/**
 * Returns a function that picks a file and parses it. After a failure it names the cause and offers
 * to pick again. It resolves to undefined if the user cancels.
 */
export function usePickCsv(): PickCsv {
  const { t } = useTranslation()
  const { filePicker } = useServices()
  const confirm = useConfirm()

  const pickCsv: PickCsv = async (parseText) => {
    try {
      const file = await filePicker.pickFile({ maxBytes: MAX_IMPORT_BYTES })
      if (file.status === 'tooLarge') {
        throw new CsvError('fileTooLarge', { limit: MAX_IMPORT_MEGABYTES })
      }
      return file.status === 'picked' ? parseText(decodeCsv(file.bytes)) : undefined
    } catch (error) {
      const shouldRetry = await confirm({
        confirmLabel: t('scouts.csv.chooseAnother'),
        icon: FileExclamationPoint,
        message: getCsvErrorMessage(error),
        title: t('scouts.csv.errorTitle'),
      })
      return shouldRetry ? pickCsv(parseText) : undefined
    }
  }
  return pickCsv
}
