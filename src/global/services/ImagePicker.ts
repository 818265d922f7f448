export type ImagePicker = {
  /** Resolves to the bytes of one image from the photo library, or to null if canceled. */
  pickImage: () => Promise<Uint8Array | null>
}
