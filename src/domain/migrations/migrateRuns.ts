import type { Block, MeetingRun } from '../../generated/api'
import { groupBy, sumBy } from '../collections'
import { applyPlan, createRun } from '../live/liveRun'
import { sortBlocks } from '../meetings/blocks'
import { convertToTimestamp, SECOND_MS } from '../time/localTime'
import { indexRecords, indexVisibleRecords } from './indexRecords'
import {
  addRecords,
  mapValues,
  type MigrationSet,
  type StoredChange,
  type Values,
} from './MigrationSet'

type StoredBlock = Block & { actualSeconds: number | null }
type StoredMeeting = { id: string; date: string; startTime: string; completedAt: string | null }
type Plans = { blocks: Map<string, StoredBlock[]>; meetings: Map<string, StoredMeeting> }
type RunsById = Map<string, MeetingRun>

/**
 * Turns the blocks' `actualSeconds` into runs, as the database migration meetings/meeting_run does,
 * and this phone's timer into an unfinished run. It reads each meeting's own date and start time.
 */
export function migrateRuns(set: MigrationSet): MigrationSet {
  const storedRuns = convertBlockTimes(readPlans(set, indexRecords), set.timeZone)
  const unsentRuns = listUnsentRuns(set)
  const runs = set.isReplica ? storedRuns : new Map([...storedRuns, ...unsentRuns])
  const changes = set.isReplica
    ? [...unsentRuns.values()].map((run) => buildRunChange(run, storedRuns.get(run.id)))
    : []
  const result = mapValues(addRecords(set, 'meetingRun', [...runs.values()]), 'block', omitSeconds)
  return { ...result, outbox: [...result.outbox, ...changes] }
}

function readPlans(set: MigrationSet, indexByType: typeof indexRecords): Plans {
  const blocks = [...indexByType<StoredBlock>(set, 'block').values()]
  return {
    blocks: groupBy(blocks, ({ meetingId }) => meetingId),
    meetings: indexByType(set, 'meeting'),
  }
}

function convertBlockTimes({ blocks, meetings }: Plans, timeZone: string): RunsById {
  const runs = [...meetings.values()].flatMap(
    (meeting) => convertMeetingTimes(meeting, blocks.get(meeting.id) ?? [], timeZone) ?? [],
  )
  return new Map(runs.map((run) => [run.id, run]))
}

/** Version 1 stored no start. A meeting that was marked as not done has no end either. */
function convertMeetingTimes(
  { completedAt, date, startTime }: StoredMeeting,
  blocks: StoredBlock[],
  timeZone: string,
): MeetingRun | undefined {
  const elapsedMsById = new Map(
    blocks.map(({ actualSeconds, id }) => [id, (actualSeconds ?? 0) * SECOND_MS]),
  )
  const durationMs = sumBy([...elapsedMsById.values()], (elapsedMs) => elapsedMs)
  const [firstBlock, ...laterBlocks] = sortBlocks(blocks)
  if (!firstBlock || durationMs === 0) {
    return undefined
  }
  const plannedStartAt = convertToTimestamp(date, startTime, timeZone)
  const startAt = completedAt ? Date.parse(completedAt) - durationMs : Date.parse(plannedStartAt)
  const endedAt = new Date(startAt + durationMs).toISOString()
  const run = createRun([firstBlock, ...laterBlocks], plannedStartAt, startAt)
  return {
    ...run,
    blocks: run.blocks.map((block) => ({ ...block, elapsedMs: elapsedMsById.get(block.id) ?? 0 })),
    currentBlockId: (laterBlocks.at(-1) ?? firstBlock).id,
    endedAt,
    updatedAt: endedAt,
  }
}

/** Returns the runs whose times were still in the outbox, and the one that is in progress. */
function listUnsentRuns(set: MigrationSet): RunsById {
  const plans = readPlans(set, indexVisibleRecords)
  const visibleRuns = convertBlockTimes(plans, set.timeZone)
  const timedIds = new Set(
    set.outbox.filter(({ values }) => values?.actualSeconds).map(({ recordId }) => recordId),
  )
  const runs = new Map(
    [...visibleRuns].filter(([, { blocks }]) => blocks.some(({ id }) => timedIds.has(id))),
  )
  const { unfinishedRun } = set
  const meeting = unfinishedRun && plans.meetings.get(unfinishedRun.id)
  // The times of a meeting that another leader finished take precedence over an idle timer.
  if (meeting && !(meeting.completedAt && visibleRuns.has(meeting.id))) {
    runs.set(meeting.id, applyPlan(unfinishedRun, sortBlocks(plans.blocks.get(meeting.id) ?? [])))
  }
  return runs
}

function buildRunChange({ id, ...values }: MeetingRun, storedRun?: MeetingRun): StoredChange {
  const change = { recordType: 'meetingRun', recordId: id, values }
  return storedRun
    ? { ...change, operation: 'update', baseText: storedRun }
    : { ...change, operation: 'create' }
}

function omitSeconds(values: Values): Values {
  return Object.fromEntries(Object.entries(values).filter(([name]) => name !== 'actualSeconds'))
}
