import type { ImagePicker } from '../global/services/ImagePicker'

export const imagePicker: ImagePicker = {}
