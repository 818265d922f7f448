import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type Backup, type RecordSet } from '../../domain/backup/backup'
import { planRestore, restoreRecords } from '../../domain/backup/planRestore'
import { selectPhoneData } from '../../redux/backup/backupSelectors'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { backupRestored } from '../../redux/planning/backupActions'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'
import ScreenHero from '../layout/ScreenHero'
import ScreenLayout from '../layout/ScreenLayout'
import CardBackupSource from './CardBackupSource'
import ListConflicts from './ListConflicts'
import SectionAdditions from './SectionAdditions'

type Props = { backup: Backup; initialSet: RecordSet; onRestored: () => void }

export default function ScreenRestorePreview(props: Props): React.ReactElement {
  const { backup, initialSet, onRestored } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const phoneData = useAppSelector(selectPhoneData)
  const [recordSet, setRecordSet] = useState(initialSet)
  const [replacedKeys, setReplacedKeys] = useState<ReadonlySet<string>>(new Set())
  const { additions, conflicts } = useMemo(
    () => planRestore(backup, recordSet, phoneData),
    [backup, phoneData, recordSet],
  )
  const tables = useMemo(() => restoreRecords(phoneData.tables, additions), [additions, phoneData])
  const replacements = conflicts
    .filter(({ key }) => replacedKeys.has(key))
    .map(({ entry }) => entry)
  const entries = [...additions, ...replacements]
  const isUpToDate = additions.length === 0 && conflicts.length === 0

  function changeRecordSet(newRecordSet: RecordSet): void {
    setRecordSet(newRecordSet)
    setReplacedKeys(new Set())
  }

  function restoreEntries(): void {
    dispatch(backupRestored(entries))
    onRestored()
  }

  return (
    <ScreenLayout
      footer={
        isUpToDate ? (
          <ButtonAction flexGrow label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <ButtonAction
            flexGrow
            isDisabled={entries.length === 0}
            label={t('backup.preview.submit', { count: entries.length })}
            onPress={restoreEntries}
          />
        )
      }
      hasHero
      title={t('backup.restore.title')}>
      <ListConflicts
        conflicts={conflicts}
        onChange={setReplacedKeys}
        replacedKeys={replacedKeys}
        tables={tables}>
        <ScreenHero
          card={
            <CardBackupSource backup={backup} onChange={changeRecordSet} recordSet={recordSet} />
          }
        />
        {additions.length > 0 && <SectionAdditions additions={additions} />}
        {isUpToDate && (
          <CardPrompt
            icon={CircleCheck}
            message={t('backup.preview.upToDateMessage')}
            title={t('backup.preview.upToDateTitle')}
          />
        )}
      </ListConflicts>
    </ScreenLayout>
  )
}
