import { expect } from '@playwright/test'
import isEqual from 'fast-deep-equal'

import { PACK_INPUT } from '../../../dev/seeding/TestApi'
import type { CalendarEntry } from '../../../src/domain/calendar/calendarEntries'
import { convertToLocalTimes } from '../../../src/domain/calendar/eventTimes'
import { groupBy, sortBy } from '../../../src/domain/collections'
import { type ResolvedMeeting, sortMeetings } from '../../../src/domain/meetings/meeting'
import { calculateEndTime, calculateTotalMinutes } from '../../../src/domain/meetings/schedule'
import { createClockFormat, formatDate } from '../../../src/domain/time/formatting'
import {
  convertToLocal,
  shiftLocalDateTime,
  type Timestamp,
} from '../../../src/domain/time/localTime'
import { selectCalendarEntries, selectEvent } from '../../../src/redux/calendar/calendarSelectors'
import {
  selectEventMeetings,
  selectMeeting,
  selectMeetingBlocks,
  selectMeetings,
} from '../../../src/redux/meetings/meetingSelectors'
import type { RootState } from '../../../src/redux/types'
import type { FamilyDevice } from './FamilyDevice'
import type { PackDevices } from './packDevices'

const { timeZone } = PACK_INPUT
const { formatTime } = createClockFormat(false)

/** Compares every other view with the first leader's calendar and meeting editor. */
export async function expectViewsToAgree({ denIds, families, first, second }: PackDevices) {
  const state = first.store.getState()
  // Read before the other store is, so that the cached list is patched with this round's edits.
  const entries = listEventEntries(state)
  const plans = selectMeetings(state).filter(({ publishedAt }) => publishedAt)
  expect(listEventEntries(second.store.getState())).toEqual(entries)
  expect(selectMeetings(second.store.getState())).toEqual(selectMeetings(state))
  entries.forEach((entry) => expectEditorsToMatch(state, entry, plans))
  for (const [index, family] of families.entries()) {
    expect(family.listPlans().map((plan) => describePlan(plan, plan.blocks))).toEqual(
      plans.map((plan) => describePlan(plan, selectMeetingBlocks(state, plan.id))),
    )
    await expectFamilyToSee(
      family,
      entries.filter((entry) => isForDen(entry, denIds[index])),
    )
  }
}

/** Expects each new plan, and a single moved event, to be announced to its audience only. */
export async function expectNotifications(
  pack: PackDevices,
  previousState: RootState,
  since: Timestamp,
) {
  const state = pack.first.store.getState()
  for (const { denIds, text } of listExpectedNotifications(state, previousState)) {
    const audience = pack.families.filter((_family, index) =>
      isForDen({ denIds }, pack.denIds[index]),
    )
    for (const family of audience) {
      await expect.poll(() => family.fetchNotificationTexts(since)).toContain(text)
    }
    // One transaction delivers a notification to all of its recipients.
    for (const family of pack.families.filter((other) => !audience.includes(other))) {
      expect(await family.fetchNotificationTexts(since)).not.toContain(text)
    }
  }
}

function listEventEntries(state: RootState) {
  return selectCalendarEntries(state).filter(({ type }) => type !== 'meeting')
}

function isForDen({ denIds }: { denIds: string[] }, denId: string) {
  return denIds.length === 0 || denIds.includes(denId)
}

function describePlan(
  {
    date,
    eventId,
    startTime,
    title,
  }: Pick<ResolvedMeeting, 'date' | 'eventId' | 'startTime' | 'title'>,
  blocks: { minutes: number }[],
) {
  return { date, endTime: calculateEndTime(startTime, blocks), eventId, startTime, title }
}

function expectEditorsToMatch(state: RootState, entry: CalendarEntry, plans: ResolvedMeeting[]) {
  const event = selectEvent(state, entry.id)!
  const formatEnd = (date: string, time: string) => (entry.isAllDay ? date : `${date} ${time}`)
  const storedTimes = convertToLocalTimes(event.record, timeZone)
  const planEnds = plans
    .filter(({ eventId }) => eventId === entry.id)
    .map(({ date, id, startTime }) => {
      const minutes = calculateTotalMinutes(selectMeetingBlocks(state, id))
      // An all-day event ends on the date of the plan's last minute.
      const end = shiftLocalDateTime(
        { date, time: startTime },
        entry.isAllDay ? minutes - 1 : minutes,
      )
      return formatEnd(end.date, end.time)
    })
  const latestEnd = [formatEnd(storedTimes.endDate, storedTimes.endTime), ...planEnds].sort().at(-1)

  expect(entry).toMatchObject({ ...convertToLocalTimes(event, timeZone), title: event.title })
  expect(formatEnd(entry.endDate, entry.endTime)).toBe(latestEnd)
}

async function expectFamilyToSee(family: FamilyDevice, entries: CalendarEntry[]) {
  const subscribedEvents = (await family.fetchSubscribedEvents()).map((event) => ({
    ...convertToLocalTimes(event, timeZone),
    id: event.id,
    title: event.title,
  }))
  const reminders = family
    .listReminders()
    .filter(({ body }) => !body.startsWith('Planned for tomorrow'))
    .map(({ body, dueAt, title }) => `${title} | ${convertToLocal(dueAt, timeZone).date} | ${body}`)
  const expectedReminders = entries.map(
    ({ isAllDay, startDate, startTime, title }) =>
      `${title} | ${startDate} | Planned for ${isAllDay ? 'today' : formatTime(startTime)}\u00a0· Tap to check for changes`,
  )

  expect(family.listHomeEntries()).toEqual(entries)
  expect(sortBy(entries, ({ id }) => id)).toMatchObject(sortBy(subscribedEvents, ({ id }) => id))
  expect(reminders.sort()).toEqual(expectedReminders.sort())
}

function listExpectedNotifications(state: RootState, previousState: RootState) {
  const plans = selectMeetings(state).filter(({ publishedAt }) => publishedAt)
  const newPlans = plans.filter(({ id }) => !selectMeeting(previousState, id)?.publishedAt)
  const newPlansByDens = groupBy(newPlans, ({ event }) => [...event!.denIds].sort().join())
  const changedEntries = listEventEntries(state).filter(
    ({ id }) =>
      !isEqual(readEventWithMeetings(state, id), readEventWithMeetings(previousState, id)),
  )
  // Changes to several events are announced together, without their times.
  const moves = (changedEntries.length === 1 ? changedEntries : [])
    .filter(
      ({ id }) =>
        ![undefined, selectEvent(state, id)!.start].includes(selectEvent(previousState, id)?.start),
    )
    .map(({ denIds, isAllDay, startDate, startTime, title }) => ({
      denIds,
      text: `New time: ${title} | ${isAllDay ? formatDate(startDate) : formatStart(startDate, startTime)}`,
    }))
  return [...[...newPlansByDens.values()].map(describePublication), ...moves]
}

/** Plans that are published together for the same dens are announced once. */
function describePublication(plans: ResolvedMeeting[]) {
  const [{ date, event, startTime, title }] = sortMeetings(plans)
  const start = formatStart(date, startTime)
  return {
    denIds: event!.denIds,
    text:
      plans.length === 1
        ? `New plan: ${title} | ${start}`
        : `${plans.length} new plans | First is ${title}, on ${start}`,
  }
}

function readEventWithMeetings(state: RootState, eventId: string) {
  return [selectEvent(state, eventId), selectEventMeetings(state, eventId)]
}

function formatStart(date: string, time: string) {
  return `${formatDate(date)} at ${formatTime(time)}`
}
