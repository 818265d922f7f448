import { buildDen } from '../../../dev/seeding/dens'
import { buildScout } from '../../../dev/seeding/records'
import { restoreRecords } from '../backup/planRestore'
import { applyChanges } from '../records/applyChanges'
import { buildCreate } from '../records/changes'
import { listRecords } from '../records/tables'

test("restoring a Wolf den beside the phone's own leaves one Wolf den", () => {
  const den = buildDen('Wolf')
  const tables = applyChanges({}, [
    buildCreate('den', den),
    buildCreate('scout', buildScout({ denId: den.id })),
  ])

  const restoredTables = restoreRecords(tables, [
    { kind: 'den', value: { ...den, id: 'restored' } },
  ])

  const dens = listRecords(restoredTables, 'den').filter(({ mergedIntoId }) => !mergedIntoId)
  expect(dens).toMatchObject([{ id: 'restored' }])
  expect(listRecords(restoredTables, 'scout')).toMatchObject([{ denId: 'restored' }])
})
