import { buildBlock, buildMeeting, buildScout } from '../../../dev/seeding/records'
import { buildLibraryItem, buildRating } from '../../../test/support/libraryItems'
import { MAX_NOTES_LENGTH } from '../limits'
import { BUILT_IN_ITEMS } from './builtInItems'
import { buildMeetingCopy, convertToBlock } from './copying'
import { parseScript } from './script'
import { filterItems, mergeListings } from './search'
import { buildPlanContent, findRosterNames } from './sharing'

describe('search', () => {
  const item = buildLibraryItem({ title: 'Piñata Relay', body: 'Start at the (red) line.' })
  const countMatches = (query: string) =>
    filterItems([item], { kinds: ['activity'], sort: 'rating', query }).length

  test.each(['PINATA', 'piñ', ' relay  piñata ', 'red', ''])('matches "%s"', (query) => {
    expect(countMatches(query)).toBe(1)
  })

  test.each(['art', 'relay knots'])('does not match "%s"', (query) => {
    expect(countMatches(query)).toBe(0)
  })
})

describe('mergeListings', () => {
  const best = buildLibraryItem({ rating: buildRating({ sum: 47, count: 10 }) })
  const shared = buildLibraryItem({ rating: buildRating({ sum: 5, count: 1 }) })
  const unrated = buildLibraryItem()

  test('sorts local listings among shared ones', () => {
    const pages = { listings: [shared], hasMore: false }

    expect(mergeListings([unrated, best], pages, 'rating')).toEqual([best, shared, unrated])
  })

  test('omits local listings that belong to a later page', () => {
    const pages = { listings: [shared], hasMore: true }

    expect(mergeListings([unrated, best], pages, 'rating')).toEqual([best, shared])
  })
})

describe('buildMeetingCopy', () => {
  test('turns an activity into a block with its steps and supplies', () => {
    const item = buildLibraryItem({ body: '1. Throw.', supplies: ['Socks'] })

    expect(buildMeetingCopy(item).blocks).toMatchObject([
      { notes: '1. Throw.\n\nSupplies:\n• Socks', libraryItemId: item.id },
    ])
  })

  test('appends a runbook to the meeting notes', () => {
    const item = buildLibraryItem({ kind: 'runbook', body: 'Book the gym.' })

    expect(buildMeetingCopy(item, 'Key: Dana')).toMatchObject({
      blocks: [],
      notes: 'Key: Dana\n\nBook the gym.',
    })
  })

  test('reports text that exceeds the notes limit, and keeps an emoji whole', () => {
    const fittingText = 'x'.repeat(MAX_NOTES_LENGTH - 1)
    const item = buildLibraryItem({ kind: 'runbook', body: `${fittingText}🏕` })

    expect(buildMeetingCopy(item)).toMatchObject({ notes: fittingText, isTruncated: true })
  })

  test('copies every built-in item whole', () => {
    expect(BUILT_IN_ITEMS.filter((item) => buildMeetingCopy(item).isTruncated)).toEqual([])
  })
})

describe('sharing', () => {
  test('a plan drops presenters, notes and the date', () => {
    const meeting = buildMeeting({ date: '2027-01-19', notes: 'Private' })
    const block = buildBlock({ notes: 'Private', presenter: 'Private' })

    expect(JSON.stringify(buildPlanContent(meeting, [block]))).not.toMatch(/Private|2027/)
  })

  test('a block from a built-in item gets the original script, not the edited notes', () => {
    const originalBlock = convertToBlock(BUILT_IN_ITEMS[0]!)
    const block = buildBlock({ ...originalBlock, notes: 'Ava holds the flag.' })

    expect(buildPlanContent(buildMeeting(), [block]).blocks).toEqual([originalBlock])
  })

  test.each([
    ['José', 'JOSE: I promise.'],
    ['Ava', 'Use Ava’s rope.'],
    ['Ava', 'Well done, Ava🎉'],
    ['Mary Kate', 'Then mary-kate leads.'],
  ])('finds %s in "%s"', (name, sentence) => {
    const item = buildLibraryItem({ body: `Line up. ${sentence}` })

    expect(findRosterNames(item, [buildScout({ firstName: name })])).toEqual([{ name, sentence }])
  })

  test('finds each sentence that has a name', () => {
    const item = buildLibraryItem({ body: 'We will stand. Will holds the flag.' })

    expect(findRosterNames(item, [buildScout({ firstName: 'Will' })])).toHaveLength(2)
  })

  test('ignores a name inside another word', () => {
    const item = buildLibraryItem({ body: 'The floor is lava.' })

    expect(findRosterNames(item, [buildScout({ firstName: 'Ava' })])).toEqual([])
  })
})

test.each([
  ['For Lions:', { type: 'heading', label: '', text: 'For Lions' }],
  ['SCOUT 1: Be kind.', { type: 'speech', label: 'SCOUT 1', text: 'Be kind.' }],
  ['LÍDER: ¡Hola!', { type: 'speech', label: 'LÍDER', text: '¡Hola!' }],
  ['(Lights down.)', { type: 'direction', label: '', text: 'Lights down.' }],
  ['2. Fold it:\r', { type: 'listItem', label: '2.', text: 'Fold it:' }],
  ['• Rope', { type: 'listItem', label: '•', text: 'Rope' }],
  ['Tip: <b>go</b> slow', { type: 'paragraph', label: '', text: 'Tip: <b>go</b> slow' }],
])('parseScript classifies "%s"', (line, expected) => {
  expect(parseScript(`\n${line}\n`)).toEqual([expected])
})
