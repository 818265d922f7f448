type CsvErrorCode =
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
  | 'tooManyColumns'
  | 'tooManyScouts'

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

/** Returns `text`, or throws if it has an undecodable byte or is longer than `limit`. */
export function checkCell(text: string, limit: number, rowNumber: number): string {
  if (text.includes('\ufffd')) {
    throw new CsvError('encoding')
  }
  if (text.length > limit) {
    throw new CsvError('cellTooLong', { limit, rowNumber })
  }
  return text
}
