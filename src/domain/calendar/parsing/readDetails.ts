import { decode as decodeEntities } from 'html-entities'

import { splitLines } from '../../text'
import { type Component, readText } from './properties'
import type { ParsedEvent } from './types'

export type EventDetails = Pick<ParsedEvent, 'isPrivate' | 'location' | 'notes' | 'title'>

const LOCATION_PLACEHOLDER_PATTERN = /^location\swas\snot\sspecified\.?$/i
// Plain text also has angle brackets, as in <https://example.org> and <a@example.org>.
const HTML_PATTERN = /<\/[a-z][a-z\d]*>|<(br|hr|img|p)(\s[^<>]*)?\/?>/i
const HIDDEN_ELEMENT_PATTERN = /<(head|script|style)\b.*?(<\/\1>|$)|<!--.*?(-->|$)/gis
const LINK_PATTERN = /<a\s[^<>]*?href=["']([^"'<>]+)["'][^<>]*>(.{0,500}?)<\/a>/gis
const LINE_BREAK_PATTERN = /<(br|hr|ol|ul)(\s[^<>]*)?\/?>|<\/(div|h\d|li|p|tr)>/gi
const LIST_ITEM_PATTERN = /<li(\s[^<>]*)?>/gi
const TAG_PATTERN = /<[!/]?[a-z][a-z\d-]*(:[a-z]+)?(\s[^<>]*)?\/?>/gi
// Bounds the conversion of a description that is far longer than the notes that are kept.
const MAX_DESCRIPTION_LENGTH = 100_000

export function readDetails(component: Component): EventDetails {
  const location = convertToSingleLine(readText(component, 'LOCATION'))
  const description = readText(component, 'DESCRIPTION').slice(0, MAX_DESCRIPTION_LENGTH)
  const isHtml = description.includes('<') && HTML_PATTERN.test(description)
  return {
    title: decodeText(readText(component, 'SUMMARY')),
    location: LOCATION_PLACEHOLDER_PATTERN.test(location) ? '' : decodeText(location),
    notes: decodeText(isHtml ? removeMarkup(description) : description),
    isPrivate: /^(PRIVATE|CONFIDENTIAL)$/i.test(readText(component, 'CLASS')),
  }
}

function convertToSingleLine(text: string): string {
  return text.includes('\n') ? splitLines(text).join(', ') : text
}

/** WordPress leaves HTML entities in titles and locations as well as in descriptions. */
function decodeText(text: string): string {
  return text.includes('&')
    ? decodeEntities(text, { scope: 'strict' }).replaceAll('\u00a0', ' ').trim()
    : text
}

function removeMarkup(html: string): string {
  return html
    .replace(HIDDEN_ELEMENT_PATTERN, '')
    .replace(LINK_PATTERN, (_link, url: string, label: string) =>
      /https?:|@/.test(label) ? label : `${label} (${url})`,
    )
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(LIST_ITEM_PATTERN, '• ')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(TAG_PATTERN, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
}
