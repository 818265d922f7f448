import { type Checkpoint, forEachInBatches } from '../../checkpoints'
import { CalendarError, type CalendarErrorReason } from './CalendarError'
import { type Header, parseHeader } from './parseHeader'
import type { Component, Property, PropertyName } from './properties'

const COMPONENT_NAME_PATTERN = /^(V[A-Z]+|STANDARD|DAYLIGHT|PARTICIPANT|X-[\w-]+)$/
const TOP_LEVEL_NAMES = ['VEVENT', 'VTIMEZONE', 'VTODO', 'VJOURNAL']
const LINES_PER_CHECKPOINT = 2000

/** Returns one component that holds the content of every VCALENDAR in `lines`. */
export async function readComponents(
  lines: readonly string[],
  onCheckpoint?: Checkpoint,
): Promise<Component> {
  const builder = new ComponentBuilder()
  await forEachInBatches(lines, { batchSize: LINES_PER_CHECKPOINT, onCheckpoint }, (line) =>
    builder.addLine(line.trim()),
  )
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
  private readonly headerCache = new Map<string, Header>()
  /** The DESCRIPTION on the previous line, which a stray line continues. */
  private openDescription: Property | undefined

  addLine(line: string): void {
    const header =
      this.headerCache.get(line.slice(0, line.indexOf(':') + 1)) ?? this.readHeader(line)
    // Names are case-insensitive, but "Location: the gym" and "https://…" are prose.
    if (!header || (!header.isUpperCase && ' /'.includes(line.charAt(header.length + 1)))) {
      if (this.openDescription) {
        this.openDescription.value += `\n${line}`
      }
      return
    }
    const { length, name, parameters } = header
    this.openDescription = undefined
    if (name === 'BEGIN') {
      this.openComponent(
        line
          .slice(length + 1)
          .trim()
          .toUpperCase(),
      )
    } else if (name === 'END') {
      this.closeComponent(
        line
          .slice(length + 1)
          .trim()
          .toUpperCase(),
      )
    } else if (name) {
      this.addProperty(name, { parameters, value: line.slice(length + 1) })
    }
  }

  private addProperty(name: PropertyName, property: Property): void {
    const component = this.stack[this.stack.length - 1]
    if (name === 'DESCRIPTION') {
      this.openDescription = property
    }
    if (!component || !(property.value || this.openDescription)) {
      return
    }
    const earlierProperties = component.properties[name]
    if (earlierProperties) {
      earlierProperties.push(property)
    } else {
      component.properties[name] = [property]
    }
  }

  private readHeader(line: string): Header | undefined {
    const header = parseHeader(line)
    if (header) {
      this.headerCache.set(line.slice(0, header.length + 1), header)
    }
    return header
  }

  private openComponent(name: string): void {
    if (name === 'VCALENDAR') {
      this.hasCalendar = true
      this.stack = [this.root]
      return
    }
    const isTopLevel = TOP_LEVEL_NAMES.includes(name)
    if (isTopLevel) {
      // Closes a previous component that lacks its END line.
      this.stack.splice(1)
    }
    const parent = this.stack.at(-1)
    if (parent && (isTopLevel || COMPONENT_NAME_PATTERN.test(name))) {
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
  return { name, properties: {}, children: [] }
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
