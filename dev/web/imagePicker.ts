import type { ImagePicker } from '../../src/global/services/ImagePicker'

export const imagePicker: ImagePicker = {}
