export type ImagePicker = Record<string, never>
