import { useNavigation } from '@react-navigation/native'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import FileDown from 'lucide-react-native/icons/file-down'
import { useTranslation } from 'react-i18next'

import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalExport from './ModalExport'

export default function SectionBackup(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showSheet = useShowSheet()

  function showExport(): void {
    showSheet((close) => <ModalExport onClose={close} />)
  }

  return (
    <Section title={t('backup.title')} variant="overline">
      <CardRows>
        <RowItem
          detail={t('backup.export.menuDetail')}
          leading={<TileIcon icon={FileDown} tone="success" />}
          onPress={showExport}
          title={t('backup.export.title')}
        />
        <RowItem
          detail={t('backup.restore.menuDetail')}
          leading={<TileIcon icon={ArchiveRestore} tone="teal" />}
          onPress={() => navigation.navigate('BackupRestore')}
          title={t('backup.restore.menuTitle')}
        />
      </CardRows>
    </Section>
  )
}
