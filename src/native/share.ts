import { Dirs, FileSystem } from 'react-native-file-access'
import Share from 'react-native-share'

import type { ShareService } from '../global/services/Services'

export const share: ShareService = {
  async shareText(text) {
    await Share.open({ failOnCancel: false, message: text })
  },
  async shareFile({ mimeType, name, text }) {
    const path = `${Dirs.CacheDir}/${name}`
    await FileSystem.writeFile(path, text)
    await shareStoredFile(path, mimeType)
  },
}

/** On Android, `path` must be in the cache directory, which the library's FileProvider exposes. */
export async function shareStoredFile(path: string, mimeType: string): Promise<void> {
  await Share.open({ failOnCancel: false, type: mimeType, url: `file://${encodeURI(path)}` })
}
