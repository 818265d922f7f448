import type { EventDraft } from '../../domain/calendar/eventDraft'
import { createEventRecord } from '../../domain/calendar/eventEdits'
import { createCampoutRecord } from '../../domain/campouts/campout'
import {
  createGearRecords,
  excludeListedGear,
  type GearDraft,
  sortGear,
} from '../../domain/campouts/gear'
import { buildCreate } from '../../domain/records/changes'
import { getMaxCount } from '../../domain/records/rules'
import { i18n } from '../../global/translations/i18n'
import { selectTimeZone } from '../packs/packSelectors'
import { selectRecord } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { selectGear } from './campoutSelectors'

/** Creates the campout of `eventId`, unless it exists or the event was deleted. */
export function startCampout(eventId: string): AppThunk {
  return (dispatch, getState) => {
    const event = selectRecord(getState(), 'event', eventId)
    if (event && !selectRecord(getState(), 'campout', eventId)) {
      const campout = createCampoutRecord(eventId)
      dispatch(saveChanges([buildCreate('campout', campout)]))
    }
  }
}

/** Creates an event and its campout. Returns their shared id. */
export function createCampoutEvent(draft: EventDraft): AppThunk<string> {
  return (dispatch, getState) => {
    const timeZone = selectTimeZone(getState())
    const event = createEventRecord(draft, timeZone)
    const campout = createCampoutRecord(event.id)
    dispatch(saveChanges([buildCreate('event', event), buildCreate('campout', campout)]))
    return event.id
  }
}

/** Returns false, adds nothing and tells the user if the list would exceed its limit. */
export function addGear(campoutId: string, drafts: readonly GearDraft[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const existingItems = selectGear(getState(), campoutId)
    const limit = getMaxCount('gearItem')
    if (existingItems.length + drafts.length > limit) {
      dispatch(toastShown(i18n.t('campouts.gear.limit', { limit })))
      return false
    }
    const items = createGearRecords(campoutId, drafts, existingItems)
    dispatch(saveChanges(items.map((item) => buildCreate('gearItem', item))))
    return true
  }
}

/** Adds the drafts that are not listed yet, and tells the user how many that was. */
export function mergeGear(campoutId: string, drafts: readonly GearDraft[]): AppThunk {
  return (dispatch, getState) => {
    const newDrafts = excludeListedGear(drafts, selectGear(getState(), campoutId))
    if (newDrafts.length === 0) {
      dispatch(toastShown(i18n.t('campouts.gear.alreadyListed')))
    } else if (dispatch(addGear(campoutId, newDrafts))) {
      dispatch(toastShown(i18n.t('campouts.gear.addedCount', { count: newDrafts.length })))
    }
  }
}

export function copyGear(options: {
  keepsAssignees: boolean
  sourceId: string
  targetId: string
}): AppThunk {
  const { keepsAssignees, sourceId, targetId } = options
  return (dispatch, getState) => {
    const drafts = sortGear(selectGear(getState(), sourceId)).map(({ assignee, name }) => ({
      assignee: keepsAssignees ? assignee : '',
      name,
    }))
    dispatch(mergeGear(targetId, drafts))
  }
}
