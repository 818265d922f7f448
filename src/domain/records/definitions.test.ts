import { buildRecord } from './buildRecord'
import { deriveAvailableId, deriveId } from './deriveId'
import { listUserText } from './labels'
import { REFERENCES } from './references'
import { RECORD_TYPES } from './types'

const PACK_ID = '00000000-0000-4000-8000-000000000001'

test('lists each record type after the types that it references', () => {
  const forwardReferences = REFERENCES.filter(
    ({ from, to }) => RECORD_TYPES.indexOf(to) > RECORD_TYPES.indexOf(from),
  )

  expect(forwardReferences).toEqual([])
})

test('fills omitted fields with their defaults', () => {
  const item = buildRecord('gearItem', { id: 'a', campoutEventId: 'b', name: 'Stove', order: 0 })

  expect(item).toMatchObject({ assignee: '', packed: false })
})

test('lists the user text of nested objects', () => {
  const blocks = [{ title: 'Relay', type: 'activity', notes: 'Two teams' }]

  expect(listUserText('template', { title: 'Games', blocks })).toEqual([
    'Games',
    'Relay',
    'Two teams',
  ])
})

test('derives the same id as the server', () => {
  expect(deriveId(PACK_ID, 'den', 2024, null, 'Águilas "7" 🐺')).toBe(
    'b35daa7d-1bd7-51b4-bfff-dadd57d6dcfa',
  )
})

test('skips a derived id that is taken', () => {
  const takenId = deriveId(PACK_ID, 'den')

  expect(deriveAvailableId(PACK_ID, ['den'], (id) => id === takenId)).not.toBe(takenId)
})
