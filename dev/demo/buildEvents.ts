import { v4 as createUuid } from 'uuid'

import starterLists from '../../content/packingLists.json'
import { convertToEventTimes } from '../../src/domain/calendar/eventTimes'
import { formatDate } from '../../src/domain/time/formatting'
import {
  addDays,
  addMonths,
  type ClockTime,
  convertToLocal,
  findNextWeekday,
  HOUR_MS,
  type LocalDate,
  parseLocalDate,
  shiftLocalDateTime,
} from '../../src/domain/time/localTime'
import type { Event, Pack } from '../../src/generated/api'
import { listDenIds } from '../seeding/dens'
import { buildEvent } from '../seeding/records'

const THURSDAY = 4
const SATURDAY = 6
const GYM = 'School gym'
const HALL = 'Community hall'

const EVENT_VALUES = {
  lastPackNight: { type: 'pack_night', location: GYM },
  packNight: {
    type: 'pack_night',
    location: GYM,
    familyDetails: 'Wear your uniform. Brothers and sisters are welcome.',
    notes: 'The custodian unlocks door 4 at 6:00.',
  },
  derby: {
    type: 'derby',
    title: 'Pinewood Derby',
    location: GYM,
    familyDetails: 'Weigh-in closes at 9:30. Cars may weigh up to 5 ounces. Pizza at noon.',
    replyByDays: 3,
    notes: 'Order the pizza by Thursday. The track is in the storage shed.',
  },
  wolfMeeting: {
    type: 'den_meeting',
    title: 'Wolf Den Meeting',
    location: HALL,
    seriesFrequency: 'biweekly',
  },
  tigerMeeting: { type: 'den_meeting', title: 'Tiger Den Meeting', location: 'Room 12' },
  bearMeeting: { type: 'den_meeting', title: 'Bears: Knots Night', location: HALL },
  hike: {
    type: 'other',
    title: 'Ridge Trail Hike',
    location: 'North trailhead',
  },
  campout: {
    type: 'campout',
    title: 'Cabin Weekend',
    location: 'Camp Alder',
    familyDetails:
      'Meals are provided. The cabins are heated, and every family gets its own bunks.',
    replyByDays: 7,
    question: 'Any meal preferences?',
    packingList: starterLists.en.cabin,
  },
  banquet: { type: 'pack_night', title: 'Blue and Gold', location: HALL },
  foodDrive: { type: 'other', title: 'Food Drive', location: 'Maple Grove Pantry' },
} satisfies Record<string, Partial<Event>>

export type EventName = keyof typeof EVENT_VALUES
export type DemoEvents = Record<EventName, Event>

/** The den names of each event that is not for the whole pack. */
export const EVENT_DENS: Partial<Record<EventName, string[]>> = {
  tigerMeeting: ['Tiger'],
  wolfMeeting: ['Wolf'],
  bearMeeting: ['Bear'],
  hike: ['Tiger', 'Webelos'],
}

type Schedule = { date: LocalDate; time: ClockTime; hours: number }

/** Returns today, or tomorrow from 18:00 on, so that the pack night has not started yet. */
export function getPackNightDate(timeZone: string): LocalDate {
  return convertToLocal(Date.now() + 6 * HOUR_MS, timeZone).date
}

export function buildEvents(pack: Pack): DemoEvents {
  const { timeZone } = pack
  const date = getPackNightDate(timeZone)
  const lastMonthDate = addMonths(date, -1)
  const derbyDate = addDays(date, SATURDAY - parseLocalDate(date).day() + 7)

  function scheduleEvent(name: EventName, schedule: Schedule, values?: Partial<Event>): Event {
    const end = shiftLocalDateTime(schedule, schedule.hours * 60)
    const localTimes = {
      isAllDay: false,
      startDate: schedule.date,
      startTime: schedule.time,
      endDate: end.date,
      endTime: end.time,
    }
    const times = convertToEventTimes(localTimes, timeZone)
    return buildEvent({
      ...EVENT_VALUES[name],
      ...times,
      denIds: listDenIds(EVENT_DENS[name] ?? [], pack),
      ...values,
    })
  }

  function schedulePackNight(name: EventName, nightDate: LocalDate): Event {
    const title = `${formatDate(nightDate, 'month')} Pack Night`
    return scheduleEvent(name, { date: nightDate, time: '18:30', hours: 1 }, { title })
  }

  function offsetFromDerby(days: number, time: ClockTime, hours: number): Schedule {
    return { date: addDays(derbyDate, days), time, hours }
  }

  return {
    lastPackNight: schedulePackNight('lastPackNight', lastMonthDate),
    packNight: schedulePackNight('packNight', date),
    tigerMeeting: scheduleEvent('tigerMeeting', {
      date: addDays(convertToLocal(Date.now(), timeZone).date, 2),
      time: '18:00',
      hours: 1,
    }),
    wolfMeeting: scheduleEvent(
      'wolfMeeting',
      { date: findNextWeekday(addDays(date, 1), THURSDAY), time: '18:00', hours: 1 },
      { seriesId: createUuid() },
    ),
    derby: scheduleEvent('derby', offsetFromDerby(0, '09:00', 3)),
    bearMeeting: scheduleEvent('bearMeeting', offsetFromDerby(3, '18:00', 1)),
    hike: scheduleEvent('hike', offsetFromDerby(8, '13:00', 3)),
    campout: scheduleEvent('campout', offsetFromDerby(14, '10:00', 25)),
    banquet: scheduleEvent('banquet', offsetFromDerby(28, '17:00', 2)),
    foodDrive: scheduleEvent('foodDrive', offsetFromDerby(42, '09:00', 3)),
  }
}
