import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CsvError } from '../../domain/csv/CsvError'
import { decodeCsv } from '../../domain/csv/decodeCsv'
import { readAwardSheet, readRosterSheet, type Sheet } from '../../domain/csv/readSheet'
import { listActiveDens } from '../../domain/dens/denDirectory'
import { MAX_IMPORT_BYTES } from '../../domain/limits'
import { useServices } from '../../global/services/ServicesContext'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppStore } from '../../redux/hooks'
import { formatDen } from '../dens/denDisplay'
import { useToday } from '../hooks/useToday'
import { useConfirm } from '../sheets/useConfirm'
import { useShowSheet } from '../sheets/useShowSheet'
import { getCsvErrorMessage } from './getCsvErrorMessage'
import ModalPasteCells, { type SheetKind } from './ModalPasteCells'

const MAX_IMPORT_MEGABYTES = MAX_IMPORT_BYTES / 1024 / 1024

/** `fileName` is undefined for pasted text. */
export type LoadedSheet = { fileName?: string; sheet: Sheet }

type SheetLoader = {
  /** Opens with the text of the last paste, so that closing the review loses nothing. */
  pasteCells: () => void
  /** After a failure, it names the cause and offers to pick again. */
  pickFile: () => Promise<void>
}

export function useLoadSheet(kind: SheetKind, onLoad: (loaded: LoadedSheet) => void): SheetLoader {
  const { t } = useTranslation()
  const { filePicker } = useServices()
  const confirm = useConfirm()
  const showSheet = useShowSheet()
  const store = useAppStore()
  const today = useToday()
  const [pastedText, setPastedText] = useState('')

  function loadText(text: string, fileName?: string): void {
    const knownDens = listActiveDens(selectDenDirectory(store.getState()), today).map(formatDen)
    const readText = kind === 'scouts' ? readRosterSheet : readAwardSheet
    onLoad({ fileName, sheet: readText(text, knownDens) })
  }

  async function pickFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile({ maxBytes: MAX_IMPORT_BYTES })
      if (file.status === 'tooLarge') {
        throw new CsvError('fileTooLarge', { limit: MAX_IMPORT_MEGABYTES })
      }
      if (file.status === 'picked') {
        loadText(decodeCsv(file.bytes), file.name)
      }
    } catch (error) {
      const shouldRetry = await confirm({
        confirmLabel: t('scouts.csv.chooseAnother'),
        icon: FileExclamationPoint,
        message: getCsvErrorMessage(error),
        title: t('scouts.csv.errorTitle'),
      })
      if (shouldRetry) {
        await pickFile()
      }
    }
  }

  function loadPastedText(text: string): void {
    if (text.length > MAX_IMPORT_BYTES) {
      throw new CsvError('fileTooLarge', { limit: MAX_IMPORT_MEGABYTES })
    }
    loadText(text)
    setPastedText(text)
  }

  function pasteCells(): void {
    showSheet((close) => (
      <ModalPasteCells
        initialText={pastedText}
        kind={kind}
        onClose={close}
        onSubmit={loadPastedText}
      />
    ))
  }

  return { pasteCells, pickFile }
}
