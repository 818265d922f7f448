import AccountDelete from '../../screens/account/AccountDelete'
import BackupRestore from '../../screens/backup/BackupRestore'
import LegalDocument from '../../screens/legal/LegalDocument'
import About from '../../screens/settings/About'
import Settings from '../../screens/settings/Settings'

export const settingsGroup = {
  screens: { About, AccountDelete, BackupRestore, LegalDocument, Settings },
}
