import { createCampoutRecord } from '../../src/domain/campouts/campout'
import { createGearRecords, listStarterGear } from '../../src/domain/campouts/gear'
import { READINESS_CHECK_IDS } from '../../src/domain/campouts/readiness'
import { buildCreate, type Change } from '../../src/domain/records/changes'
import type { Event } from '../../src/generated/api'
import { CHRIS, DANA, MARIA } from './households'

const ASSIGNEES = ['Maria', 'Chris', 'Dana', 'Maria', 'Omar', '']
const PACKED_ITEM_COUNT = 8
const COMPLETED_CHECK_COUNT = 6

export function buildCampoutChanges(event: Event): Change[] {
  const campout = {
    ...createCampoutRecord(event.id),
    drivers: [MARIA, CHRIS, DANA],
    emergencyContactRole: 'Committee chair',
    readinessChecks: READINESS_CHECK_IDS.slice(0, COMPLETED_CHECK_COUNT),
  }
  const gear = createGearRecords(campout.id, listStarterGear('cabin'), []).map((item, index) => ({
    ...item,
    assignee: ASSIGNEES[index % ASSIGNEES.length]!,
    packed: index < PACKED_ITEM_COUNT,
  }))
  return [buildCreate('campout', campout), ...gear.map((item) => buildCreate('gearItem', item))]
}
