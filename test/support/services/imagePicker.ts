import type { ImagePicker } from '../../../src/global/services/ImagePicker'

export function createTestImagePicker(): ImagePicker {
  return { pickImage: async () => null }
}
