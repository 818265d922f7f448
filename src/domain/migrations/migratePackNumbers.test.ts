import { EMPTY_STORED_STATE } from './emptyStoredState'
import { migratePackNumbers } from './migratePackNumbers'

const PACK = { id: 'pack', number: 'Pack 42', timeZone: 'UTC' }

test.each(['settings.localProfile.number', 'packs.memberships.0.pack.number'])(
  '%s loses its prefix',
  (path) => {
    const state = {
      ...EMPTY_STORED_STATE,
      packs: { activePackId: null, memberships: [{ pack: PACK }] },
      settings: { localProfile: PACK },
    }

    expect(migratePackNumbers(state)).toHaveProperty(path, '42')
  },
)
