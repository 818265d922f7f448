import { toByteArray } from 'base64-js'
import { launchImageLibrary } from 'react-native-image-picker'

import type { ImagePicker } from '../global/services/ImagePicker'

// Scaling on the phone keeps a camera photo within the logo's byte and pixel limits.
const MAX_IMAGE_DIMENSION = 1024

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
      // Converts HEIC, which the server does not decode, to JPEG.
      assetRepresentationMode: 'compatible',
      includeBase64: true,
      maxHeight: MAX_IMAGE_DIMENSION,
      maxWidth: MAX_IMAGE_DIMENSION,
      mediaType: 'photo',
    })
    if (didCancel) {
      return null
    }
    const base64 = assets?.[0]?.base64
    if (base64 === undefined) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`)
    }
    return toByteArray(base64)
  },
}
