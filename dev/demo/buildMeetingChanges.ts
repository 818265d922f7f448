import { suggestAwards } from '../../src/domain/awards/awardNames'
import { findRank } from '../../src/domain/dens/denNames'
import type { Rank } from '../../src/domain/dens/ranks'
import { resolveBlock } from '../../src/domain/library/builtInItems'
import { buildCreate, type Change } from '../../src/domain/records/changes'
import type { AwardItem, Block, Event, Meeting, Pack, Scout } from '../../src/generated/api'
import { buildDen } from '../seeding/dens'
import {
  buildAwardItem,
  buildBlocks,
  buildMeeting,
  buildScout,
  getDateFromToday,
} from '../seeding/records'
import { buildFinishedRun } from '../seeding/runs'
import type { DemoEvents, EventName } from './buildEvents'
import { buildProgressChanges } from './buildProgressChanges'
import { HOUSEHOLDS } from './households'

type RankedScout = Scout & { rank: Rank }

type Agenda = {
  eventName: EventName
  isPublished: boolean
  /** One block per entry. The keys are slugs of built-in library items. */
  presentersBySlug: Record<string, string>
  editsBySlug?: Record<string, Partial<Block>>
  /** The first `scoutCount` scouts receive the award at `catalogIndex` for their rank. */
  awards?: { catalogIndex: number; scoutCount: number }
  values?: Partial<Meeting>
}

const AGENDAS: readonly Agenda[] = [
  {
    eventName: 'lastPackNight',
    isPublished: true,
    presentersBySlug: {
      'autograph-hunt': 'Dana',
      'roll-call-roar': 'Maria',
      'marble-pipeline': 'Chris',
      'living-machine': 'Omar',
      'bobcat-trailhead': 'Maria',
      'retiring-the-colors': 'Webelos den',
    },
    awards: { catalogIndex: 0, scoutCount: 20 },
  },
  {
    eventName: 'packNight',
    isPublished: true,
    presentersBySlug: {
      'paper-plane-runway': 'Dana',
      'color-guard-opening': 'Wolf den',
      'show-us-awards': 'Maria',
      'snowball-relay': 'Chris',
      'stand-if-you-helped': 'Maria',
      'living-circle-closing': 'Bear den',
    },
    editsBySlug: {
      'show-us-awards': { title: 'Adventure Awards' },
      'stand-if-you-helped': { minutes: 5 },
      'living-circle-closing': { minutes: 5 },
    },
    awards: { catalogIndex: 1, scoutCount: 14 },
    values: { notes: 'The awards are in the blue bin. Hand out the last derby kits at the door.' },
  },
  {
    eventName: 'bearMeeting',
    isPublished: false,
    presentersBySlug: {
      'cup-towers': 'Nora',
      'den-flag-opening': 'Omar',
      'square-knot-rescue': 'Omar',
      'foil-cargo-boats': 'Marcus',
      'other-end-of-the-pencil': 'Omar',
    },
  },
  {
    eventName: 'campout',
    isPublished: true,
    presentersBySlug: {
      'one-stick-each': 'Maria',
      'the-fish-story': 'Bear den',
      'indoor-rainstorm': 'Chris',
      'living-circle-closing': 'Maria',
    },
    values: { startOffsetMinutes: 9 * 60, title: 'Campfire' },
  },
  {
    eventName: 'banquet',
    isPublished: false,
    presentersBySlug: {
      'guessing-table': 'Dana',
      'twelve-lights-opening': 'Webelos den',
      'arrow-of-light-looking-back': 'Maria',
      'living-machine': 'Chris',
      'crossover-plank-by-plank': 'Maria',
      'retiring-the-colors': 'Tiger den',
    },
  },
]

/** Returns the changes that create the roster and the meetings, with their blocks and awards. */
export function buildMeetingChanges(events: DemoEvents, pack: Pack): Change[] {
  const scouts = buildScouts(pack)
  const meetingChanges = AGENDAS.flatMap((agenda) => {
    const meeting = buildAgendaMeeting(agenda, events[agenda.eventName])
    const blocks = buildAgendaBlocks(agenda, meeting)
    const runs = meeting.completedAt
      ? [buildFinishedRun(blocks, events[agenda.eventName].start)]
      : []
    return [
      buildCreate('meeting', meeting),
      ...blocks.map((block) => buildCreate('block', block)),
      ...runs.map((run) => buildCreate('meetingRun', run)),
      ...buildAwards(agenda, meeting, scouts).map((award) => buildCreate('awardItem', award)),
    ]
  })
  return [
    ...scouts.map((scout) => buildCreate('scout', scout)),
    buildCreate('scout', buildArchivedScout(pack)),
    ...meetingChanges,
    ...buildProgressChanges(scouts, pack),
  ]
}

function buildScouts(pack: Pack): RankedScout[] {
  return HOUSEHOLDS.flatMap(({ adult, densByScout }) => {
    const lastInitial = adult.charAt(adult.indexOf(' ') + 1)
    return Object.entries(densByScout).map(([firstName, den]) => ({
      ...buildScout({ denId: buildDen(den, pack).id, firstName, lastInitial }),
      rank: findRank(den)!,
    }))
  })
}

function buildArchivedScout(pack: Pack): Scout {
  return buildScout({
    archivedOn: getDateFromToday(0),
    denId: buildDen('Bear', pack).id,
    firstName: 'Eli',
    lastInitial: 'H',
  })
}

function buildAgendaMeeting(agenda: Agenda, event: Event): Meeting {
  const now = new Date().toISOString()
  return buildMeeting({
    ...agenda.values,
    eventId: event.id,
    publishedAt: agenda.isPublished ? now : null,
    completedAt: event.end < now ? event.end : null,
  })
}

function buildAgendaBlocks({ editsBySlug, presentersBySlug }: Agenda, meeting: Meeting): Block[] {
  const blockValues = Object.entries(presentersBySlug).map(([itemSlug, presenter]) => ({
    ...resolveBlock({ itemSlug }),
    ...editsBySlug?.[itemSlug],
    presenter,
  }))
  return buildBlocks(meeting, blockValues)
}

function buildAwards({ awards }: Agenda, meeting: Meeting, scouts: RankedScout[]): AwardItem[] {
  if (!awards) {
    return []
  }
  return scouts.slice(0, awards.scoutCount).map((scout) =>
    buildAwardItem({
      meetingId: meeting.id,
      scoutId: scout.id,
      award: suggestAwards([scout.rank], '')[awards.catalogIndex],
      given: meeting.completedAt !== null,
    }),
  )
}
