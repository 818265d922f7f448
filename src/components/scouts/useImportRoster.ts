import { useNavigation } from '@react-navigation/native'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileUp from 'lucide-react-native/icons/file-up'
import { useTranslation } from 'react-i18next'

import { useLoadSheet } from '../csv/useLoadSheet'
import { useShowActions } from '../sheets/useShowActions'

/** Returns a function that reviews a file or a pasted list. The review adds to `importedCount`. */
export function useImportRoster(importedCount: number): () => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showActions = useShowActions()
  const { pasteCells, pickFile } = useLoadSheet('scouts', (loaded) =>
    navigation.navigate('RosterImport', { ...loaded, importedCount }),
  )
  return () =>
    showActions(t('scouts.import.title'), [
      {
        detail: t('scouts.import.fileDetail'),
        icon: FileUp,
        label: t('scouts.import.file'),
        onPress: pickFile,
      },
      {
        detail: t('scouts.paste.detail'),
        icon: ClipboardPaste,
        label: t('scouts.paste.title'),
        onPress: pasteCells,
      },
    ])
}
