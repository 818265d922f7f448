import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileUp from 'lucide-react-native/icons/file-up'
import { useTranslation } from 'react-i18next'

import { parseRosterCsv } from '../../domain/csv/parseRosterCsv'
import { matchRoster } from '../../domain/scouts/matchRoster'
import { resolveScoutRows, type ScoutRow } from '../../domain/scouts/roster'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppStore } from '../../redux/hooks'
import { selectRoster } from '../../redux/scouts/scoutSelectors'
import { usePickCsv } from '../csv/usePickCsv'
import { useToday } from '../hooks/useToday'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalPasteRoster from './ModalPasteRoster'
import ModalRosterPreview from './ModalRosterPreview'

/** Returns a function that imports a file or a pasted list, after a preview. */
export function useImportRoster(onImported: (addedCount: number) => void): () => void {
  const { t } = useTranslation()
  const store = useAppStore()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const today = useToday()
  const pickCsv = usePickCsv()

  async function previewRows(rows: ScoutRow[]): Promise<boolean> {
    const state = store.getState()
    const drafts = resolveScoutRows(rows, selectDenDirectory(state), today)
    const matches = matchRoster(drafts, selectRoster(state, today))
    const addedCount = await showSheet<number>((close) => (
      <ModalRosterPreview matches={matches} onClose={close} />
    ))
    if (addedCount !== undefined) {
      onImported(addedCount)
    }
    return addedCount !== undefined
  }

  async function importFile(): Promise<void> {
    const rows = await pickCsv(parseRosterCsv)
    if (rows) {
      await previewRows(rows)
    }
  }

  function importList(): void {
    showSheet((close) => <ModalPasteRoster onClose={close} onPreview={previewRows} />)
  }

  return () =>
    showActions(t('scouts.import.title'), [
      {
        detail: t('scouts.import.fileDetail'),
        icon: FileUp,
        label: t('scouts.import.file'),
        onPress: importFile,
      },
      {
        detail: t('scouts.paste.detail'),
        icon: ClipboardPaste,
        label: t('scouts.paste.title'),
        onPress: importList,
      },
    ])
}
