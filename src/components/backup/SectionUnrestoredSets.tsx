import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import { useTranslation } from 'react-i18next'

import type { Backup, RecordSet } from '../../domain/backup/backup'
import { listUnrestoredSets } from '../../domain/backup/planRestore'
import { useAppSelector } from '../../redux/hooks'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { formatSetName } from './formatSetName'

type Props = { backup: Backup; onSelect: (recordSet: RecordSet) => void }

/** A restore takes one of a file's sets. This lists the others, so that none is overlooked. */
export default function SectionUnrestoredSets(props: Props): React.ReactElement | null {
  const { backup, onSelect } = props
  const { t } = useTranslation()
  const tables = useAppSelector((state) => state.planning.localTables)
  const recordSets = listUnrestoredSets(backup, tables)
  if (recordSets.length === 0) {
    return null
  }
  return (
    <Section title={t('backup.unrestored.title')} variant="overline">
      <CardRows>
        {recordSets.map((recordSet, index) => (
          <RowItem
            detail={t('backup.unrestored.detail')}
            key={index}
            leading={<TileIcon icon={ArchiveRestore} tone="warning" />}
            onPress={() => onSelect(recordSet)}
            title={formatSetName(backup, recordSet)}
          />
        ))}
      </CardRows>
    </Section>
  )
}
