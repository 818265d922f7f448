import { readCalendar } from '../../src/domain/calendar/parseCalendar'
import {
  buildImportChanges,
  getDefaultChoices,
} from '../../src/domain/calendarImport/buildImportChanges'
import { planImport } from '../../src/domain/calendarImport/planImport'
import type { ImportChoices, ImportPlan } from '../../src/domain/calendarImport/types'
import { sortBy } from '../../src/domain/collections'
import { applyChanges } from '../../src/domain/records/applyChanges'
import { isEmptyUpdate } from '../../src/domain/records/changes'
import { listRecords, type Tables } from '../../src/domain/records/tables'
import { encodeCalendar, TEST_WINDOW } from './calendars'

export const IMPORT_TIME = '2027-02-01T12:00:00.000Z'
export const PLAN_OPTIONS = {
  defaultTitle: 'Untitled',
  now: IMPORT_TIME,
  scopeId: 'pack',
}

type Origin = { chosenSourceId?: string | null; name?: string; scopeId?: string; url?: string }

export async function planTestImport(tables: Tables, components: string[], origin: Origin = {}) {
  const { chosenSourceId, name = 'Pack', scopeId = 'pack', url = '' } = origin
  const parsed = await readCalendar(encodeCalendar(...components), TEST_WINDOW)
  const calendar = { ...parsed, name, url, window: TEST_WINDOW }
  return planImport(tables, calendar, { ...PLAN_OPTIONS, chosenSourceId, scopeId })
}

export function buildTestChanges(
  tables: Tables,
  plan: ImportPlan,
  choices: Partial<ImportChoices> = {},
  eventIdsWithResponses = new Set<string>(),
) {
  const options = {
    cancelReason: 'Removed',
    eventIdsWithResponses,
    now: IMPORT_TIME,
  }
  const changes = buildImportChanges(
    tables,
    plan,
    { ...getDefaultChoices(plan), ...choices },
    options,
  )
  return changes.filter((change) => !isEmptyUpdate(change))
}

/** Returns the tables after a confirmed import of `components`. */
export async function importEvents(
  tables: Tables,
  components: string[],
  options: Origin & Partial<ImportChoices> = {},
) {
  const plan = await planTestImport(tables, components, options)
  return applyChanges(tables, buildTestChanges(tables, plan, options))
}

export function listEvents(tables: Tables) {
  return sortBy(listRecords(tables, 'event'), ({ start }) => start)
}
