export type BackupErrorCode = 'corrupt' | 'newerVersion' | 'notBackup' | 'tooLarge'

/** A file that cannot be restored. The screen words it by `code`; `message` is for developers. */
export class BackupError extends Error {
  readonly code: BackupErrorCode

  constructor(code: BackupErrorCode, message: string) {
    super(message)
    this.name = 'BackupError'
    this.code = code
  }
}
