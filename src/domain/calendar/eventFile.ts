import ICAL from 'ical.js'

import { joinParagraphs, normalizeText } from '../text'
import { SECOND_MS, type Timestamp } from '../time/localTime'
import type { CalendarEvent } from './calendarEntries'

type EventFile = { mimeType: string; name: string; text: string }

// Outlook shows an imported event as canceled only by its title.
const CANCELED_PREFIX = 'Canceled: '
// SEQUENCE is a 32-bit integer, which holds the seconds from this instant until 2088.
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0)

/** Writes the family fields of one event as an iCalendar file. */
export function buildEventFile(event: CalendarEvent, createdAt: Timestamp): EventFile {
  const calendar = new ICAL.Component('vcalendar')
  calendar.addPropertyWithValue('prodid', '-//Denlight//Pack calendar//EN')
  calendar.addPropertyWithValue('version', '2.0')
  calendar.addSubcomponent(buildEventComponent(event, createdAt))
  const words = normalizeText(event.title).match(/[a-z0-9]+/g) ?? ['event']
  return { mimeType: 'text/calendar', name: `${words.join('-')}.ics`, text: `${calendar}\r\n` }
}

function buildEventComponent(event: CalendarEvent, createdAt: Timestamp): ICAL.Component {
  const convertTime = event.isAllDay ? convertToDate : convertToDateTime
  const title = event.canceledAt ? CANCELED_PREFIX + event.title : event.title
  const description = joinParagraphs(event.cancelReason, event.familyDetails)
  const component = new ICAL.Component('vevent')
  component.addPropertyWithValue('uid', event.id)
  component.addPropertyWithValue('dtstamp', convertToDateTime(createdAt))
  component.addPropertyWithValue('sequence', calculateSequence(createdAt))
  component.addPropertyWithValue('summary', normalizeLineBreaks(title))
  component.addPropertyWithValue('status', event.canceledAt ? 'CANCELLED' : 'CONFIRMED')
  component.addPropertyWithValue('transp', event.canceledAt ? 'TRANSPARENT' : 'OPAQUE')
  component.addPropertyWithValue('dtstart', convertTime(event.start))
  // RFC 5545 requires DTEND to be later than DTSTART.
  if (event.end > event.start) {
    component.addPropertyWithValue('dtend', convertTime(event.end))
  }
  component.addPropertyWithValue('location', normalizeLineBreaks(event.location))
  component.addPropertyWithValue('description', normalizeLineBreaks(description))
  return component
}

/** A parent's phone has no revision of the event, so a later file supersedes an earlier one. */
function calculateSequence(createdAt: Timestamp): number {
  return Math.max(0, Math.floor((Date.parse(createdAt) - SEQUENCE_EPOCH_MS) / SECOND_MS))
}

function convertToDate(timestamp: Timestamp): ICAL.Time {
  return ICAL.Time.fromDateString(timestamp.slice(0, 10))
}

function convertToDateTime(timestamp: Timestamp): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(timestamp), true)
}

/** ical.js escapes line feeds, but writes carriage returns unescaped. */
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n')
}
