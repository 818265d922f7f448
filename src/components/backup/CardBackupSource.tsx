import FileCheck from 'lucide-react-native/icons/file-check'
import { useTranslation } from 'react-i18next'

import { type Backup, listNonEmptySets, type RecordSet } from '../../domain/backup/backup'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import FormField from '../forms/FormField'
import BannerNotice from '../kit/BannerNotice'
import Card from '../kit/Card'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import { formatPackNumber } from '../packs/formatPackName'
import { formatSetName } from './formatSetName'
import { useFormatTimestamp } from './useFormatTimestamp'

type Props = { backup: Backup; onChange: (recordSet: RecordSet) => void; recordSet: RecordSet }

/** Identifies the file, and offers a choice when it holds several record sets. */
export default function CardBackupSource(props: Props): React.ReactElement {
  const { backup, onChange, recordSet: selectedSet } = props
  const { t } = useTranslation()
  const formatTimestamp = useFormatTimestamp()
  const activePack = useAppSelector(selectActiveMembership)?.pack
  const recordSets = listNonEmptySets(backup)

  return (
    <Card isRaised>
      <Row gap={12}>
        <TileIcon icon={FileCheck} size={46} tone="success" />
        <TextPair
          detail={t('backup.preview.exportedAt', { time: formatTimestamp(backup.exportedAt) })}
          title={formatSetName(backup, selectedSet)}
        />
      </Row>
      {recordSets.length > 1 && (
        <FormField label={t('backup.preview.chooseSet')}>
          <ChipRow flexWrap>
            {recordSets.map((recordSet, index) => (
              <Chip
                isSelected={recordSet === selectedSet}
                key={index}
                label={formatSetName(backup, recordSet)}
                onPress={() => onChange(recordSet)}
              />
            ))}
          </ChipRow>
        </FormField>
      )}
      {activePack && (
        <BannerNotice
          message={t('backup.preview.destination', { pack: formatPackNumber(activePack) })}
          tone="primary"
        />
      )}
    </Card>
  )
}
