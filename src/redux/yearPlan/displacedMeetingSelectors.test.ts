import { buildDen } from '../../../dev/seeding/dens'
import { buildEventOn } from '../../../dev/seeding/packYear'
import { buildMeeting } from '../../../dev/seeding/records'
import { openTestStore } from '../../../test/support/testStore'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../../domain/records/changes'
import { saveChanges } from '../planning/planningThunks'
import { selectDisplacedMeeting } from './displacedMeetingSelectors'

const den = buildDen('Wolf')
const [firstEvent, secondEvent] = ['2027-02-02', '2027-02-09'].map((date) =>
  buildEventOn(date, { denIds: [den.id], type: 'den_meeting' }),
)
const secondMeeting = buildMeeting({ eventId: secondEvent.id })
const CREATES = [
  buildCreate('den', den),
  buildCreate('event', firstEvent),
  buildCreate('event', secondEvent),
  buildCreate('meeting', buildMeeting({ eventId: firstEvent.id })),
  buildCreate('meeting', secondMeeting),
]
const cancellation = buildUpdate('event', firstEvent, { canceledAt: firstEvent.start })
const overlap = buildUpdate('meeting', secondMeeting, { eventId: firstEvent.id })

/** Selects after each change, as a mounted screen does. */
async function findDisplacedDate(changes: Change[], today = '2027-02-01') {
  const store = await openTestStore()
  const selectDate = () => selectDisplacedMeeting(store.getState(), den.id, today)?.date
  store.subscribe(selectDate)
  store.dispatch(saveChanges(CREATES))
  changes.forEach((change) => store.dispatch(saveChanges([change])))
  return selectDate()
}

test('a cancellation displaces its plan', async () => {
  expect(await findDisplacedDate([cancellation])).toBe('2027-02-02')
})

test('a second plan at the same time displaces one', async () => {
  expect(await findDisplacedDate([overlap])).toBe('2027-02-02')
})

test('deleting one of two overlapping plans leaves none displaced', async () => {
  expect(await findDisplacedDate([overlap, buildDelete('meeting', secondMeeting)])).toBeUndefined()
})

test.each([
  ['2027-02-09', '2027-02-02'],
  ['2027-02-10', undefined],
])('a past plan counts until the den has met again: %s gives %s', async (today, expectedDate) => {
  expect(await findDisplacedDate([cancellation], today)).toBe(expectedDate)
})
