import { Platform } from 'react-native'
import { Dirs, FileSystem } from 'react-native-file-access'
import { generatePDF } from 'react-native-html-to-pdf'

import { PAGE } from '../domain/printing/stylesheet'
import type { Printer } from '../global/services/Printer'
import NativePrintPreview from './NativePrintPreview'
import { shareStoredFile } from './share'

// Android takes its margins from @page and ignores `padding`. iOS applies `padding`, so its @page
// margin is reset to keep the two from adding up.
const MARGIN_RESET = Platform.OS === 'ios' ? '<style>@page { margin: 0 }</style>' : ''

export const printer: Printer = {
  Preview: NativePrintPreview,
  async printDocument({ fileName, markup }) {
    const { filePath } = await generatePDF({
      // The default on iOS is beige.
      bgColor: '#FFFFFF',
      height: PAGE.height,
      html: markup + MARGIN_RESET,
      padding: PAGE.margin,
      width: PAGE.width,
    })
    // The file is renamed because Android appends random digits to the `fileName` option.
    const path = `${Dirs.CacheDir}/${fileName}.pdf`
    await FileSystem.mv(filePath, path)
    await shareStoredFile(path, 'application/pdf')
  },
}
