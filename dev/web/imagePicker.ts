import type { ImagePicker } from '../../src/global/services/ImagePicker'
import { chooseFile } from './filePicker'

export const imagePicker: ImagePicker = {
  async pickImage() {
    const file = await chooseFile('image/*')
    return file ? new Uint8Array(await file.arrayBuffer()) : null
  },
}
