import { getSafetySection, SAFETY_REFERENCE } from './safetyReference'

const { phoneNumbers, sections } = SAFETY_REFERENCE
const sectionIds = sections.map(({ id }) => id)

test('section ids are unique', () => {
  expect(new Set(sectionIds).size).toBe(sections.length)
})

test('categories are in display order, emergencies first', () => {
  expect([...new Set(sections.map(({ category }) => category))]).toEqual([
    'emergency',
    'firstAid',
    'safeguarding',
    'camping',
    'weather',
    'water',
    'knives',
    'transport',
    'incidents',
  ])
})

test('every section names a source', () => {
  expect(sections.filter(({ sources }) => sources.length === 0)).toEqual([])
})

test('every relatedId is a section id', () => {
  expect(sectionIds).toEqual(
    expect.arrayContaining(sections.flatMap(({ relatedIds }) => relatedIds)),
  )
})

test('every phoneId has a number', () => {
  const phoneIds = sections
    .flatMap(({ lists }) => lists)
    .flatMap(({ items }) => items)
    .flatMap(({ phoneId }) => phoneId ?? [])

  expect(Object.keys(phoneNumbers)).toEqual(expect.arrayContaining(phoneIds))
})

test('no section gives a dose', () => {
  expect(JSON.stringify(sections)).not.toMatch(/\d ?(mg|mcg|ml|puffs?|tablets?)\b/i)
})

test('getSafetySection throws for an unknown id', () => {
  expect(() => getSafetySection('unknown')).toThrow('Unknown safety sectionId: unknown')
})
