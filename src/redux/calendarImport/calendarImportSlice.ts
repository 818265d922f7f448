import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Timestamp } from '../../domain/time/localTime'
import { signedOut } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'

type SourceCheck = {
  packId: string | null
  checkedAt: Timestamp
  /** The source's `lastImportedAt` at the check. A later import makes `changeCount` obsolete. */
  lastImportedAt: Timestamp
  changeCount: number
}

/** The last background check of each link source, by source id. */
const initialState: Record<string, SourceCheck> = {}

export const calendarImportSlice = createSlice({
  name: 'calendarImport',
  initialState,
  reducers: {
    sourceChecked(state, { payload }: PayloadAction<{ sourceId: string; check: SourceCheck }>) {
      state[payload.sourceId] = payload.check
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state) => retainPacks(state, []))
    builder.addCase(membershipsReceived, (state, { payload: memberships }) =>
      retainPacks(
        state,
        memberships.filter(({ role }) => role !== 'parent').map(({ pack }) => pack.id),
      ),
    )
  },
})

export const { sourceChecked } = calendarImportSlice.actions

function retainPacks(checks: Record<string, SourceCheck>, packIds: string[]): void {
  for (const [sourceId, { packId }] of Object.entries(checks)) {
    if (packId !== null && !packIds.includes(packId)) {
      delete checks[sourceId]
    }
  }
}
