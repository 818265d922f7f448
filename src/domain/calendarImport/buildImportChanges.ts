import isEqual from 'fast-deep-equal'

import type { Event, EventType } from '../../generated/api'
import { buildEventRestore } from '../calendar/eventEdits'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../records/changes'
import { getRecord, type Tables } from '../records/tables'
import type { Timestamp } from '../time/localTime'
import { pickImportedValues } from './comparableEvents'
import { listNewProposals, listProposals } from './proposals'
import type { Addition, ImportChoices, ImportPlan, Update } from './types'

type ApplyOptions = {
  cancelReason: string
  /** The events that have RSVPs or claims. They are canceled instead of deleted. */
  eventIdsWithResponses: ReadonlySet<string>
  now: Timestamp
}

export function getDefaultChoices(plan: ImportPlan): ImportChoices {
  const proposals = listNewProposals(plan).filter(({ isCheckedByDefault }) => isCheckedByDefault)
  const checkedIds = new Set(proposals.map(({ id }) => id))
  return { checkedIds, typesByTitle: new Map(), denIds: plan.source.denIds }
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
  const isChecked = ({ id }: { id: string }): boolean => choices.checkedIds.has(id)
  return [
    buildSourceChange(tables, plan, choices, options.now),
    ...[...plan.added, ...plan.excluded]
      .filter(isChecked)
      .map((addition) => buildAddition(addition, plan.source.id, choices)),
    ...[...plan.changed, ...plan.unchanged].map((update) =>
      buildEventUpdate(tables, update, plan, choices),
    ),
    ...plan.removed.filter(isChecked).map((event) => buildRemoval(event, options)),
    ...plan.canceled.filter(isChecked).map((event) => buildCancellation(event, options)),
    ...plan.restorable.filter(isChecked).map(buildEventRestore),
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

/** The source remembers each proposal that a leader left unchecked. */
function listExcludedIds(plan: ImportPlan, { checkedIds }: ImportChoices): string[] {
  const proposals = listProposals(plan)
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
  return buildCreate('event', {
    ...importedValues,
    id,
    type: getChosenType(addition, choices),
    denIds: choices.denIds,
    sourceId,
    sourceUid: incoming.uid,
    recurrenceId: incoming.recurrenceId,
    lastImportedValues: importedValues,
  })
}

/** An event that a new source also carries gains its dens, unless a leader overrode its source's. */
function buildEventUpdate(
  tables: Tables,
  { event, values }: Update,
  plan: ImportPlan,
  choices: ImportChoices,
): Change {
  const owner = event.sourceId ? getRecord(tables, 'calendarSource', event.sourceId) : undefined
  const gainsDens =
    plan.isNewSource && (owner ? isEqual(event.denIds, owner.denIds) : choices.denIds.length > 0)
  const denIds = gainsDens ? mergeDens(event.denIds, choices.denIds) : event.denIds
  return buildUpdate('event', event, { ...values, denIds })
}

/** An empty list means the whole pack. */
function mergeDens(left: string[], right: string[]): string[] {
  return left.length === 0 || right.length === 0 ? [] : [...new Set([...left, ...right])]
}

function buildRemoval(event: Event, options: ApplyOptions): Change {
  return options.eventIdsWithResponses.has(event.id)
    ? buildCancellation(event, options)
    : buildDelete('event', event)
}

function buildCancellation(event: Event, { cancelReason, now }: ApplyOptions): Change {
  return buildUpdate('event', event, { canceledAt: now, cancelReason, isCanceledByImport: true })
}
