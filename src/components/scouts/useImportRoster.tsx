import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileUp from 'lucide-react-native/icons/file-up'
import { useTranslation } from 'react-i18next'

import { matchRoster } from '../../domain/scouts/matchRoster'
import { parseRosterCsv } from '../../domain/scouts/parseRosterCsv'
import type { ScoutDraft } from '../../domain/scouts/roster'
import { useAppStore } from '../../redux/hooks'
import { selectScouts } from '../../redux/scouts/scoutSelectors'
import { usePickCsv } from '../csv/usePickCsv'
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
  const pickCsv = usePickCsv()

  async function previewDrafts(drafts: ScoutDraft[]): Promise<boolean> {
    const matches = matchRoster(drafts, selectScouts(store.getState()))
    const addedCount = await showSheet<number>((close) => (
      <ModalRosterPreview matches={matches} onClose={close} />
    ))
    if (addedCount !== undefined) {
      onImported(addedCount)
    }
    return addedCount !== undefined
  }

  async function importFile(): Promise<void> {
    const drafts = await pickCsv(parseRosterCsv)
    if (drafts) {
      await previewDrafts(drafts)
    }
  }

  function importList(): void {
    showSheet((close) => <ModalPasteRoster onClose={close} onPreview={previewDrafts} />)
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
