import PackCreate from '../../screens/packs/PackCreate'
import PackJoin from '../../screens/packs/PackJoin'

export const packGroup = { screens: { PackCreate, PackJoin } }
