import isEqual from 'fast-deep-equal'

import type { Event, EventType } from '../../generated/api'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../records/changes'
import { getRecord, type Tables } from '../records/tables'
import type { Timestamp } from '../time/localTime'
import { pickImportedValues } from './comparableEvents'
import type { Addition, ImportChoices, ImportPlan, Update } from './types'

type ApplyOptions = {
  cancelReason: string
  /** The events that have RSVPs or claims. They are canceled instead of deleted. */
  eventIdsWithResponses: ReadonlySet<string>
  now: Timestamp
}

/** New events start checked unless they are private. Removals start unchecked. */
export function getDefaultChoices({ added, source }: ImportPlan): ImportChoices {
  const publicIds = added.filter(({ incoming }) => !incoming.isPrivate).map(({ id }) => id)
  return { checkedIds: new Set(publicIds), typesByTitle: new Map(), denIds: source.denIds }
}

export function getChosenType(addition: Addition, { typesByTitle }: ImportChoices): EventType {
  return typesByTitle.get(addition.incoming.title) ?? addition.guessedType
}

export function buildImportChanges(
  tables: Tables,
  plan: ImportPlan,
  choices: ImportChoices,
  options: ApplyOptions,
): Change[] {
  const { checkedIds } = choices
  return [
    buildSourceChange(tables, plan, choices, options.now),
    ...[...plan.added, ...plan.excluded]
      .filter(({ id }) => checkedIds.has(id))
      .map((addition) => buildAddition(addition, plan.source.id, choices)),
    ...[...plan.changed, ...plan.unchanged].map((update) =>
      buildEventUpdate(tables, update, plan, choices),
    ),
    ...plan.removed
      .filter(({ id }) => checkedIds.has(id))
      .map((event) => buildRemoval(tables, event, options)),
  ]
}

function buildSourceChange(
  tables: Tables,
  plan: ImportPlan,
  choices: ImportChoices,
  now: Timestamp,
): Change {
  const source = {
    ...plan.source,
    denIds: choices.denIds,
    excludedEventIds: listExcludedIds(plan, choices),
    lastImportedAt: now,
  }
  const savedSource = getRecord(tables, 'calendarSource', source.id)
  return savedSource
    ? buildUpdate('calendarSource', savedSource, source)
    : buildCreate('calendarSource', source)
}

/** The source remembers each addition and removal that a leader left unchecked. */
function listExcludedIds(plan: ImportPlan, { checkedIds }: ImportChoices): string[] {
  const removals = plan.removed.map(({ id }) => ({ id, exclusionIds: [id] }))
  const proposals = [...plan.added, ...plan.excluded, ...removals]
  const acceptedIds = new Set(
    proposals.flatMap(({ exclusionIds, id }) => (checkedIds.has(id) ? exclusionIds : [])),
  )
  const declinedIds = proposals.flatMap(({ exclusionIds, id }) =>
    checkedIds.has(id) ? [] : exclusionIds,
  )
  const retainedIds = plan.source.excludedEventIds.filter((id) => !acceptedIds.has(id))
  return [...new Set([...retainedIds, ...declinedIds])]
}

function buildAddition(addition: Addition, sourceId: string, choices: ImportChoices): Change {
  const { id, incoming } = addition
  const importedValues = pickImportedValues(incoming)
  const event: Event = {
    ...importedValues,
    id,
    type: getChosenType(addition, choices),
    denIds: choices.denIds,
    familyDetails: '',
    seriesId: null,
    canceledAt: null,
    cancelReason: '',
    sourceId,
    sourceUid: incoming.uid,
    recurrenceId: incoming.recurrenceId,
    lastImportedValues: importedValues,
  }
  return buildCreate('event', event)
}

/** An event that a new source also carries gains its dens, unless a leader chose the event's. */
function buildEventUpdate(
  tables: Tables,
  { event, values }: Update,
  plan: ImportPlan,
  choices: ImportChoices,
): Change {
  const owner = event.sourceId ? getRecord(tables, 'calendarSource', event.sourceId) : undefined
  const gainsDens = plan.isNewSource && isEqual(event.denIds, owner?.denIds)
  const denIds = gainsDens ? mergeDens(event.denIds, choices.denIds) : event.denIds
  return buildUpdate('event', event, { ...values, denIds })
}

/** An empty list means the whole pack. */
function mergeDens(left: string[], right: string[]): string[] {
  return left.length === 0 || right.length === 0 ? [] : [...new Set([...left, ...right])]
}

function buildRemoval(tables: Tables, event: Event, options: ApplyOptions): Change {
  const { cancelReason, eventIdsWithResponses, now } = options
  return eventIdsWithResponses.has(event.id)
    ? buildUpdate('event', event, { canceledAt: now, cancelReason })
    : buildDelete('event', event)
}
