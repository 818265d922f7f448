import type { ComponentType } from 'react'

import type { PrintDocument } from '../../domain/printing/layout'

export type PrintPreviewProps = { document: PrintDocument }

export type Printer = {
  /** Fills its parent with the document, scaled to fit the width. It runs no script. */
  Preview: ComponentType<PrintPreviewProps>
  /** Hands the document to the system to print or save as a PDF. Canceling is not an error. */
  printDocument: (document: PrintDocument) => Promise<void>
}
