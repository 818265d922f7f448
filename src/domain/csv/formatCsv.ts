import Papa from 'papaparse'

// A spreadsheet evaluates a cell that starts with one of these, also in its full-width form.
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/
// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff'

/** A cell that a spreadsheet would evaluate gets a leading apostrophe, so that it stays text. */
export function formatCsv(rows: string[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_START, quotes: true })
}
