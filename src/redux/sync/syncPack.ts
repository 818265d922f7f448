import { v4 as createUuid } from 'uuid'

import { hasStatus } from '../../api/ApiError'
import type { HttpClient } from '../../api/httpClient'
import { pullChanges, pushChanges } from '../../api/sync'
import { calculateBatchSize } from '../../domain/sync/outbox'
import type { Replica } from '../../domain/sync/replica'
import type { ChangePage, Rejection } from '../../generated/api'
import { fetchMemberships } from '../packs/packThunks'
import { batchStarted, pullCompleted } from '../planning/planningSlice'
import { selectHasSession } from '../session/sessionSlice'
import type { AppThunk } from '../types'

/** Pushes the outbox and pulls new rows, one request at a time, until the outbox is empty. */
export function syncPack(packId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { tasks }) =>
    tasks.runTask(`sync/${packId}`, async () => {
      if (!selectHasSession(getState())) {
        return
      }
      try {
        do {
          dispatch(startBatch(packId))
          if (await dispatch(isBatchUnstored(packId))) {
            return
          }
          await dispatch(exchangeChanges(packId))
        } while (getState().planning.replicas[packId]?.outbox.length)
      } catch (error) {
        if (!hasStatus(error, 403, 404)) {
          throw error
        }
        await dispatch(fetchMemberships())
      }
    })
}

function startBatch(packId: string): AppThunk {
  return (dispatch, getState) => {
    const replica = getState().planning.replicas[packId]
    if (replica && !replica.batch && replica.outbox.length > 0) {
      const batch = { id: createUuid(), size: calculateBatchSize(replica.outbox) }
      dispatch(batchStarted({ packId, batch }))
    }
  }
}

/** After a restart, a batch whose id was not stored would be sent, and applied, a second time. */
function isBatchUnstored(packId: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { flushState }) => {
    if (!getState().planning.replicas[packId]?.batch) {
      return false
    }
    await flushState()
    return getState().status.hasStorageWriteFailed
  }
}

function exchangeChanges(packId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const replica = getState().planning.replicas[packId]
    if (!replica) {
      return
    }
    const rejections = await pushBatch(http, packId, replica)
    const pages = await pullPages(http, packId, replica)
    // A sign-out or demotion during the requests replaces the replica that they describe.
    const latest = getState().planning.replicas[packId]
    if (latest?.revision === replica.revision && latest.batch === replica.batch) {
      dispatch(pullCompleted({ packId, pages, rejections }))
    }
  }
}

async function pushBatch(
  http: HttpClient,
  packId: string,
  { batch, outbox }: Replica,
): Promise<Rejection[]> {
  if (!batch) {
    return []
  }
  const changes = outbox.slice(0, batch.size)
  try {
    return (await pushChanges(http, packId, { batchId: batch.id, changes })).rejections
  } catch (error) {
    if (hasStatus(error, 400, 413)) {
      return changes.map((_change, index) => ({ index, reason: 'invalid', message: error.message }))
    }
    throw error
  }
}

async function pullPages(
  http: HttpClient,
  packId: string,
  cursor: Pick<Replica, 'revision' | 'syncEpoch'>,
): Promise<ChangePage[]> {
  const pages: ChangePage[] = []
  do {
    const { revision, syncEpoch } = pages.at(-1) ?? cursor
    const page = await pullChanges(http, packId, revision)
    if (syncEpoch !== null && page.syncEpoch !== syncEpoch) {
      return pullPages(http, packId, { revision: 0, syncEpoch: null })
    }
    pages.push(page)
  } while (pages.at(-1)?.hasMore)
  return pages
}
