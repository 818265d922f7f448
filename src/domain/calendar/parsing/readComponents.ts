import { CalendarError, type CalendarErrorReason } from './CalendarError'
import type { Checkpoint } from './types'

/** Lines stay unparsed until they are read, so a fault in an unused property is harmless. */
export type Component = { name: string; lines: Map<string, string[]>; children: Component[] }

const BOUNDARY_PATTERN = /^(BEGIN|END): ?(V[A-Z]+|STANDARD|DAYLIGHT|PARTICIPANT|X-[\w-]+)$/i
// Names are case-insensitive, but "Location: the gym" and "https://…" are stray lines of prose.
const PROPERTY_NAME_PATTERN = /^(?:[A-Z][A-Z\d_-]*(?=[;:])|[A-Za-z][\w-]*(?=[;:][^ /]))/
const TOP_LEVEL_NAMES = ['VEVENT', 'VTIMEZONE', 'VTODO', 'VJOURNAL']
const LINES_PER_CHECKPOINT = 2000

/** Returns one component that holds the content of every VCALENDAR in `lines`. */
export async function readComponents(
  lines: readonly string[],
  onCheckpoint?: Checkpoint,
): Promise<Component> {
  const builder = new ComponentBuilder()
  for (let index = 0; index < lines.length; index += LINES_PER_CHECKPOINT) {
    lines.slice(index, index + LINES_PER_CHECKPOINT).forEach((line) => builder.addLine(line.trim()))
    await onCheckpoint?.()
  }
  if (!builder.hasCalendar) {
    throw new CalendarError(classifyContent(lines.slice(0, 20).join('').trim()))
  }
  if (builder.stack.length > 0) {
    throw new CalendarError('truncated')
  }
  return builder.root
}

class ComponentBuilder {
  readonly root = createComponent('VCALENDAR')
  stack: Component[] = []
  hasCalendar = false
  private lastPropertyName = ''

  addLine(line: string): void {
    const boundary = BOUNDARY_PATTERN.exec(line)
    if (!boundary) {
      this.addProperty(line)
    } else if (boundary[1]!.toUpperCase() === 'BEGIN') {
      this.openComponent(boundary[2]!.toUpperCase())
    } else {
      this.closeComponent(boundary[2]!.toUpperCase())
    }
  }

  private addProperty(line: string): void {
    const lines = this.stack.at(-1)?.lines
    const name = PROPERTY_NAME_PATTERN.exec(line)?.[0].toUpperCase()
    if (name) {
      const namedLines = lines?.get(name) ?? []
      namedLines.push(line)
      lines?.set(name, namedLines)
      this.lastPropertyName = name
    } else if (this.lastPropertyName === 'DESCRIPTION') {
      // The producer left a line break unescaped.
      const descriptions = lines?.get('DESCRIPTION')
      descriptions?.push(`${descriptions.pop()}\\n${line}`)
    }
  }

  private openComponent(name: string): void {
    if (name === 'VCALENDAR') {
      this.hasCalendar = true
      this.stack = [this.root]
      return
    }
    if (TOP_LEVEL_NAMES.includes(name)) {
      // Closes a previous component that lacks its END line.
      this.stack.splice(1)
    }
    const parent = this.stack.at(-1)
    if (parent) {
      const component = createComponent(name)
      parent.children.push(component)
      this.stack.push(component)
    }
  }

  private closeComponent(name: string): void {
    if (name === 'VCALENDAR') {
      this.stack = []
    } else if (this.stack.at(-1)?.name === name) {
      this.stack.pop()
    }
  }
}

function createComponent(name: string): Component {
  return { name, lines: new Map(), children: [] }
}

function classifyContent(text: string): CalendarErrorReason {
  if (text === '') {
    return 'empty'
  }
  if (text.startsWith('PK\x03\x04')) {
    return 'archive'
  }
  if (text.includes('B\0E\0G\0I\0N')) {
    return 'encoding'
  }
  return /<(!doctype html|html|head|body|script)\b/i.test(text) ? 'webPage' : 'notCalendar'
}
