import { v4 as createUuid } from 'uuid'

import { hasStatus } from '../../api/ApiError'
import type { HttpClient } from '../../api/httpClient'
import { pullChanges, pushChanges } from '../../api/sync'
import { calculateBatchSize } from '../../domain/sync/outbox'
import type { Batch, Replica } from '../../domain/sync/replica'
import type { BatchRequest, ChangePage, Rejection } from '../../generated/api'
import { clockSampled } from '../live/liveSlice'
import { fetchMemberships } from '../memberships/packThunks'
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
    // A replica with no token pulls first, which brings its base revisions up to date.
    if (replica?.revisionToken && replica.batches.length === 0 && replica.outbox.length > 0) {
      const batch = { id: createUuid(), size: calculateBatchSize(replica.outbox) }
      dispatch(batchStarted({ packId, batch }))
    }
  }
}

/** After a restart, a batch whose id was not stored would be sent, and applied, a second time. */
function isBatchUnstored(packId: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { flushState }) => {
    if (!getState().planning.replicas[packId]?.batches.length) {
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
    let rejections: Rejection[]
    try {
      rejections = await pushBatch(http, packId, replica)
    } catch (error) {
      // A batch that crashes the server is retried, and must not hold back other leaders' changes.
      if (hasStatus(error, 500)) {
        await dispatch(pullAndCommit(packId, replica, null))
      }
      throw error
    }
    await dispatch(pullAndCommit(packId, replica, rejections))
  }
}

function pullAndCommit(
  packId: string,
  replica: Replica,
  rejections: Rejection[] | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pages = await dispatch(pullPages(packId, replica))
    // A sign-out or demotion during the requests replaces the replica that they describe.
    const latest = getState().planning.replicas[packId]
    if (latest?.revision === replica.revision && latest.batches[0] === replica.batches[0]) {
      dispatch(pullCompleted({ packId, pages, rejections }))
    }
  }
}

async function pushBatch(http: HttpClient, packId: string, replica: Replica): Promise<Rejection[]> {
  const [batch] = replica.batches
  if (!batch) {
    return []
  }
  const request = buildBatchRequest(replica, batch)
  try {
    return (await pushChanges(http, packId, request)).rejections
  } catch (error) {
    if (!hasStatus(error, 400, 413)) {
      throw error
    }
    const { message } = error
    return request.changes.map((_change, index) => ({
      index,
      reason: 'invalid',
      fieldNames: [],
      message,
    }))
  }
}

function buildBatchRequest(
  { outbox, revision, revisionToken }: Replica,
  { id, size }: Batch,
): BatchRequest {
  return {
    batchId: id,
    changes: outbox
      .slice(0, size)
      .map((change) => ({ ...change, effects: undefined, localId: undefined })),
    hasMore: outbox.length > size,
    since: revision,
    revisionToken: revisionToken ?? undefined,
  }
}

function pullPages(packId: string, replica: Replica): AppThunk<Promise<ChangePage[]>> {
  return async (dispatch) => {
    let page = await dispatch(
      replica.revisionToken === null
        ? pullPage(packId, 0)
        : pullPage(packId, replica.revision, replica.revisionToken),
    )
    let pages = [page]
    while (page.hasMore) {
      page = await dispatch(pullPage(packId, page.revision, page.revisionToken))
      pages = page.isRestored ? [page] : [...pages, page]
    }
    return pages
  }
}

/** Also samples the server's clock, within the times of this one request. */
function pullPage(
  packId: string,
  revision: number,
  revisionToken?: string,
): AppThunk<Promise<ChangePage>> {
  return async (dispatch, _getState, { http }) => {
    const requestedAt = Date.now()
    const page = await pullChanges(http, packId, revision, revisionToken)
    const serverTime = Date.parse(page.serverTime)
    dispatch(clockSampled({ requestedAt, respondedAt: Date.now(), serverTime }))
    return page
  }
}
