export type CsvErrorCode =
  | 'cellTooLong'
  | 'empty'
  | 'encoding'
  | 'extraCells'
  | 'fileTooLarge'
  | 'invalidQuotes'
  | 'noAwardColumn'
  | 'noAwards'
  | 'noNameColumn'
  | 'noScouts'
  | 'tooManyAwards'
  | 'tooManyScouts'
  | 'unrecognizedLine'

/** Holds no cell text, because cells may contain last names, birth dates and addresses. */
export class CsvError extends Error {
  readonly code: CsvErrorCode
  readonly details: { limit?: number; rowNumber?: number }

  constructor(code: CsvErrorCode, details: CsvError['details'] = {}) {
    super(`CSV input rejected with code ${code} and details ${JSON.stringify(details)}.`)
    this.code = code
    this.details = details
  }
}

/** Returns `text`, or throws if it is longer than `limit`. */
export function checkCellLength(text: string, limit: number, rowNumber: number): string {
  if (text.length > limit) {
    throw new CsvError('cellTooLong', { limit, rowNumber })
  }
  return text
}
