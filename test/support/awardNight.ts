import { buildAwardItem, buildScout } from '../../dev/seeding/records'
import { buildRecord } from '../../src/domain/records/buildRecord'
import { buildCreate, type Change } from '../../src/domain/records/changes'
import { deriveId } from '../../src/domain/records/deriveId'

const FIRST_NAMES = ['Ava', 'Ben', 'Hana', 'Leo', 'Milo']
const AWARDS = ['Bobcat', 'Race Time', 'Champions for Nature']
const LION_KINDERGARTEN_YEAR = 2026

/** Creates 80 awards for 30 scouts: five in each rank of January 2027, from Lion "Ava A." on. */
export function buildAwardNightChanges(meetingId: string): Change[] {
  const dens = [0, 1, 2, 3, 4, 5].map((grade) =>
    buildRecord('den', {
      id: deriveId(meetingId, 'den', grade),
      kindergartenYear: LION_KINDERGARTEN_YEAR - grade,
    }),
  )
  const scouts = dens.flatMap(({ id: denId }, index) =>
    FIRST_NAMES.map((firstName) => buildScout({ denId, firstName, lastInitial: 'ABCDEF'[index] })),
  )
  const awards = Array.from({ length: 80 }, (_value, index) =>
    buildAwardItem({
      award: AWARDS[Math.floor(index / scouts.length)],
      meetingId,
      scoutId: scouts[index % scouts.length]!.id,
    }),
  )
  return [
    ...dens.map((den) => buildCreate('den', den)),
    ...scouts.map((scout) => buildCreate('scout', scout)),
    ...awards.map((award) => buildCreate('awardItem', award)),
  ]
}
