import { createAction } from '@reduxjs/toolkit'

import type { RestoreEntry } from '../../domain/backup/planRestore'

/** Each slice writes its own kinds of entry. One action makes a restore one storage transaction. */
export const backupRestored = createAction<RestoreEntry[]>('backup/restored')
