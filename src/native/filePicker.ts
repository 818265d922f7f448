import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker'
import { toByteArray } from 'base64-js'
import { Platform } from 'react-native'
import { FileSystem } from 'react-native-file-access'

import type { FilePickResult, Services } from '../global/services/Services'

export const filePicker: Services['filePicker'] = {
  async pickFile({ maxBytes }) {
    try {
      const [{ name, size, uri }] = await pick({ mode: 'import' })
      // iOS has already copied the file, and readPickedFile moves and then deletes that copy.
      if (Platform.OS === 'android' && (size ?? 0) > maxBytes) {
        return { status: 'tooLarge' }
      }
      return await readPickedFile(uri, name ?? '', maxBytes)
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return { status: 'canceled' }
      }
      throw error
    }
  },
}

async function readPickedFile(
  uri: string,
  name: string,
  maxBytes: number,
): Promise<FilePickResult> {
  const [copy] = await keepLocalCopy({
    destination: 'cachesDirectory',
    files: [{ fileName: 'picked-file', uri }],
  })
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`)
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''))
  try {
    if ((await FileSystem.stat(path)).size > maxBytes) {
      return { status: 'tooLarge' }
    }
    return { status: 'picked', name, bytes: toByteArray(await FileSystem.readFile(path, 'base64')) }
  } finally {
    await FileSystem.unlink(path)
  }
}
