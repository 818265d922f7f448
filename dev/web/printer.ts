import type { Printer } from '../../src/global/services/Printer'
import BrowserPrintPreview from './BrowserPrintPreview'

const PRINT_FRAME_ID = 'print-frame'

export const printer: Printer = {
  Preview: BrowserPrintPreview,
  async printDocument({ markup }) {
    // The previous frame is removed here, because some browsers return from print() at once.
    document.getElementById(PRINT_FRAME_ID)?.remove()
    const frame = Object.assign(document.createElement('iframe'), {
      hidden: true,
      id: PRINT_FRAME_ID,
      sandbox: 'allow-modals allow-same-origin',
      srcdoc: markup,
    })
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve)
      document.body.appendChild(frame)
    })
    frame.contentWindow?.print()
  },
}
