import type { Event } from '../../generated/api'
import { hashIdParts } from '../records/deriveId'
import type { ImportPlan } from './types'

/** A change that a leader can check. If it stays unchecked, the source stores `exclusionIds`. */
type Proposal = { id: string; exclusionIds: string[]; isCheckedByDefault: boolean }

export function listProposals(plan: ImportPlan): Proposal[] {
  return [
    ...[...plan.added, ...plan.excluded].map(({ exclusionIds, id, incoming }) => ({
      id,
      exclusionIds,
      isCheckedByDefault: !incoming.isPrivate,
    })),
    ...plan.removed.map(({ id }) => ({ id, exclusionIds: [id], isCheckedByDefault: false })),
    ...plan.canceled.map((event) => buildStatusProposal('cancel', event)),
    ...plan.restorable.map((event) => buildStatusProposal('restore', event)),
  ]
}

/** Returns the proposals that no leader left unchecked in an earlier import. */
export function listNewProposals(plan: ImportPlan): Proposal[] {
  const excludedIds = new Set(plan.source.excludedEventIds)
  return listProposals(plan).filter(({ exclusionIds }) =>
    exclusionIds.every((id) => !excludedIds.has(id)),
  )
}

/** The id differs by `action`, so that keeping a missing event does not decline its cancellation. */
function buildStatusProposal(action: 'cancel' | 'restore', event: Event): Proposal {
  return {
    id: event.id,
    exclusionIds: [hashIdParts([action, event.sourceUid || event.title, event.recurrenceId])],
    isCheckedByDefault: action === 'cancel',
  }
}
