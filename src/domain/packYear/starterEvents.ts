import type { EventType } from '../../generated/api'
import type { WeekOrdinal } from '../calendar/repeatRule'
import type { ClockTime } from '../time/localTime'

export type MonthlySlot = { ordinal: WeekOrdinal; startTime: ClockTime; weekday: number }

export type StarterEvent = {
  /** True if it takes place somewhere other than pack nights do. */
  isOffsite?: boolean
  minutes: number
  /** 1 is January. */
  month: number
  /** Absent for an event that takes the month's pack night. */
  slot?: MonthlySlot
  type: EventType
}

const THURSDAY_EVENING = { startTime: '18:30', weekday: 4 }
const SATURDAY_MORNING = { startTime: '10:00', weekday: 6 }
const PACK_NIGHT = { minutes: 60, type: 'pack_night' } as const
const CAMPOUT = { isOffsite: true, minutes: 25 * 60, type: 'campout' } as const
const OUTING = { isOffsite: true, minutes: 180, type: 'other' } as const

/** A pack's customary events. Each key has a title in `packYear.starter.titles`. */
export const STARTER_EVENTS = {
  summerOuting: { ...OUTING, month: 6, slot: { ...SATURDAY_MORNING, ordinal: 'second' } },
  planningConference: {
    minutes: 120,
    month: 7,
    slot: { ...THURSDAY_EVENING, ordinal: 'third' },
    type: 'other',
  },
  regatta: { ...OUTING, month: 8, slot: { ...SATURDAY_MORNING, ordinal: 'second' }, type: 'derby' },
  joinNight: {
    minutes: 60,
    month: 9,
    slot: { ...THURSDAY_EVENING, ordinal: 'first' },
    type: 'other',
  },
  parentsMeeting: {
    minutes: 60,
    month: 9,
    slot: { ...THURSDAY_EVENING, ordinal: 'fourth' },
    type: 'other',
  },
  popcornKickoff: {
    minutes: 60,
    month: 9,
    slot: { ...SATURDAY_MORNING, ordinal: 'last' },
    type: 'other',
  },
  septemberPackNight: { ...PACK_NIGHT, month: 9 },
  fallCampout: { ...CAMPOUT, month: 10, slot: { ...SATURDAY_MORNING, ordinal: 'second' } },
  octoberPackNight: { ...PACK_NIGHT, month: 10 },
  foodDrive: { ...OUTING, month: 11, slot: { ...SATURDAY_MORNING, ordinal: 'first' } },
  novemberPackNight: { ...PACK_NIGHT, month: 11 },
  holidayPackNight: { ...PACK_NIGHT, month: 12 },
  januaryPackNight: { ...PACK_NIGHT, month: 1 },
  derby: {
    minutes: 180,
    month: 1,
    slot: { ...SATURDAY_MORNING, ordinal: 'fourth' },
    type: 'derby',
  },
  blueAndGold: { ...PACK_NIGHT, minutes: 90, month: 2 },
  crossover: {
    minutes: 60,
    month: 2,
    slot: { ...SATURDAY_MORNING, ordinal: 'last' },
    type: 'other',
  },
  marchPackNight: { ...PACK_NIGHT, month: 3 },
  aprilPackNight: { ...PACK_NIGHT, month: 4 },
  springCampout: { ...CAMPOUT, month: 5, slot: { ...SATURDAY_MORNING, ordinal: 'first' } },
  celebration: { ...PACK_NIGHT, minutes: 90, month: 5 },
} satisfies Record<string, StarterEvent>

export type StarterKey = keyof typeof STARTER_EVENTS
