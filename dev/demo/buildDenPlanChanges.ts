import { v4 as createUuid } from 'uuid'

import { listPlans } from '../../src/domain/adventures/adventurePlans'
import { listAdventures } from '../../src/domain/adventures/adventures'
import { shiftEventTimes } from '../../src/domain/calendar/eventTimes'
import { convertPlanToItem } from '../../src/domain/library/adventurePlanItems'
import { buildMeetingCopy } from '../../src/domain/library/copying'
import { buildCreate, type Change } from '../../src/domain/records/changes'
import { deriveId } from '../../src/domain/records/deriveId'
import { DAY_MINUTES } from '../../src/domain/time/localTime'
import type { Event, Pack } from '../../src/generated/api'
import { buildDen } from '../seeding/dens'
import { buildBlocks, buildMeeting } from '../seeding/records'

const DAYS_BETWEEN_MEETINGS = 14
const ELECTIVE_ID = 'adventures-in-coins'
const ADVENTURE_IDS = ['council-fire', ELECTIVE_ID]

/**
 * Continues the series of `firstEvent` with built-in plans, of which the first is published, and
 * then one date without a plan.
 */
export function buildDenPlanChanges(firstEvent: Event, pack: Pack): Change[] {
  const { timeZone } = pack
  const items = listAdventures('wolf')
    .filter(({ id }) => ADVENTURE_IDS.includes(id))
    .flatMap((adventure) =>
      listPlans(adventure.id).map((plan) => convertPlanToItem(adventure, plan)),
    )
  const laterEvents = items.map((_item, index) => ({
    ...firstEvent,
    ...shiftEventTimes(firstEvent, (index + 1) * DAYS_BETWEEN_MEETINGS * DAY_MINUTES, timeZone),
    id: createUuid(),
  }))
  const events = [firstEvent, ...laterEvents]
  const meetingChanges = items.flatMap((item, index) => {
    const { blocks, notes } = buildMeetingCopy(item)
    const meeting = buildMeeting({
      eventId: events[index]!.id,
      notes,
      publishedAt: index === 0 ? new Date().toISOString() : null,
      title: item.title,
    })
    return [
      buildCreate('meeting', meeting),
      ...buildBlocks(meeting, blocks).map((block) => buildCreate('block', block)),
    ]
  })
  const denId = buildDen('Wolf', pack).id
  const choiceId = deriveId(pack.id, 'denAdventure', denId, ELECTIVE_ID)
  return [
    ...laterEvents.map((event) => buildCreate('event', event)),
    ...meetingChanges,
    buildCreate('denAdventure', { adventureId: ELECTIVE_ID, denId, id: choiceId }),
  ]
}
