import AccountDelete from '../../screens/account/AccountDelete'
import BackupRestore from '../../screens/backup/BackupRestore'
import LegalDocument from '../../screens/legal/LegalDocument'
import About from '../../screens/settings/About'
import Settings from '../../screens/settings/Settings'
import { deferScreen } from '../deferScreen'

export const settingsGroup = {
  screens: {
    About: deferScreen(() => About),
    AccountDelete: deferScreen(() => AccountDelete),
    BackupRestore: deferScreen(() => BackupRestore),
    LegalDocument: deferScreen(() => LegalDocument),
    Settings: deferScreen(() => Settings),
  },
}
