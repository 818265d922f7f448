import {
  type AdventurePlan,
  listPlanRequirementIds,
  listPlans,
} from '../../src/domain/adventures/adventurePlans'
import {
  DEFAULT_YEAR_START_MONTH,
  getProgramYear,
  getProgramYearStart,
} from '../../src/domain/dens/programYear'
import { buildCreate, buildUpdate, type Change } from '../../src/domain/records/changes'
import {
  addDays,
  convertToLocal,
  convertToTimestamp,
  type LocalDate,
} from '../../src/domain/time/localTime'
import type { Den, Event, Meeting, Pack, Scout } from '../../src/generated/api'
import { buildDen } from './dens'
import { buildBlocks, buildEvent, buildMeeting, buildScout } from './records'

const TIME_ZONE = 'America/Chicago'
const WOLF_NAMES = ['Ava R', 'Ben K', 'Hana P', 'Leo B', 'Milo S', 'Wren Q']

type PlanMeeting = { changes: Change[]; event: Event; meeting: Meeting }

type PlanMeetingInput = {
  /** With it, the meeting is wrapped up with all of the plan's requirements. */
  attendance?: { absentScouts?: readonly Scout[]; scouts: readonly Scout[] }
  date: LocalDate
  dens: readonly Den[]
  plan: AdventurePlan
  timeZone?: string
}

/** Returns the date `days` from today, or else the nearest date of this program year. */
export function getProgramYearDate(days: number, timeZone = TIME_ZONE): LocalDate {
  const today = convertToLocal(Date.now(), timeZone).date
  const year = getProgramYear(today, DEFAULT_YEAR_START_MONTH)
  const dates = [
    getProgramYearStart(year, DEFAULT_YEAR_START_MONTH),
    addDays(today, days),
    addDays(getProgramYearStart(year + 1, DEFAULT_YEAR_START_MONTH), -1),
  ]
  return dates.sort()[1]!
}

/** Builds a den meeting at 6 PM from a built-in plan. */
export function buildPlanMeeting(input: PlanMeetingInput): PlanMeeting {
  const { attendance, date, dens, plan, timeZone = TIME_ZONE } = input
  const event = buildEvent({
    denIds: dens.map(({ id }) => id),
    end: convertToTimestamp(date, '19:00', timeZone),
    start: convertToTimestamp(date, '18:00', timeZone),
    title: plan.title,
    type: 'den_meeting',
  })
  const meeting = buildMeeting({
    eventId: event.id,
    ...(attendance && {
      absentScoutIds: (attendance.absentScouts ?? []).map(({ id }) => id),
      completedAt: event.end,
      expectedScoutIds: attendance.scouts.map(({ id }) => id),
      finishedRequirements: listPlanRequirementIds(plan),
      isWrappedUp: true,
    }),
  })
  const blocks = buildBlocks(
    meeting,
    plan.blocks.map((block) => ({ ...block, notes: block.notes.join('\n') })),
  )
  const changes = [
    buildCreate('event', event),
    buildCreate('meeting', meeting),
    ...blocks.map((block) => buildCreate('block', block)),
  ]
  return { changes, event, meeting }
}

/**
 * Builds a Wolf den of six scouts who all attended the first Council Fire meeting. The second,
 * `meeting`, is done and awaits its wrap-up. A pack night follows.
 */
export function buildWolfYear(pack?: Pick<Pack, 'id' | 'timeZone'>) {
  const den = buildDen('Wolf', pack)
  const scouts = WOLF_NAMES.map((name) =>
    buildScout({ denId: den.id, firstName: name.slice(0, -2), lastInitial: name.slice(-1) }),
  )
  const [firstPlan, secondPlan] = listPlans('council-fire')
  const first = buildPlanMeeting({
    attendance: { scouts },
    date: getProgramYearDate(-15),
    dens: [den],
    plan: firstPlan!,
  })
  const second = buildPlanMeeting({ date: getProgramYearDate(-1), dens: [den], plan: secondPlan! })
  const packNightEvent = buildEvent({ title: 'Awards Night', type: 'pack_night' })
  const packNight = buildMeeting({ eventId: packNightEvent.id })
  return {
    changes: [
      buildCreate('den', den),
      ...scouts.map((scout) => buildCreate('scout', scout)),
      ...first.changes,
      ...second.changes,
      buildUpdate('meeting', second.meeting, { completedAt: second.event.end }),
      buildCreate('event', packNightEvent),
      buildCreate('meeting', packNight),
    ],
    den,
    firstMeeting: first.meeting,
    leo: scouts[3]!,
    meeting: second.meeting,
    packNight,
    scouts,
    year: den.kindergartenYear! + 2,
  }
}
