import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ScreenRestorePreview from '../../components/backup/ScreenRestorePreview'
import SectionUnrestoredSets from '../../components/backup/SectionUnrestoredSets'
import StateRestored from '../../components/backup/StateRestored'
import ButtonAction from '../../components/kit/ButtonAction'
import StateLoading from '../../components/kit/StateLoading'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import {
  type Backup,
  listNonEmptySets,
  MAX_BACKUP_MEGABYTES,
  type RecordSet,
} from '../../domain/backup/backup'
import { BackupError, type BackupErrorCode } from '../../domain/backup/BackupError'
import { pickBackup } from '../../redux/backup/backupThunks'
import { useAppDispatch } from '../../redux/hooks'

type Step =
  | { name: 'idle' | 'reading' }
  | { name: 'failed'; errorCode: BackupErrorCode | 'unreadable' }
  | { name: 'preview'; backup: Backup; recordSet: RecordSet }
  | { name: 'restored'; backup: Backup }

export default function BackupRestore(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [step, setStep] = useState<Step>({ name: 'idle' })

  async function chooseFile(): Promise<void> {
    setStep({ name: 'reading' })
    try {
      const backup = await dispatch(pickBackup())
      setStep(backup ? buildPreviewStep(backup) : step)
    } catch (error) {
      const errorCode = error instanceof BackupError ? error.code : 'unreadable'
      setStep({ name: 'failed', errorCode })
    }
  }

  if (step.name === 'preview') {
    return (
      <ScreenRestorePreview
        backup={step.backup}
        initialSet={step.recordSet}
        onRestored={() => setStep({ name: 'restored', backup: step.backup })}
      />
    )
  }
  return (
    <ScreenLayout title={t('backup.restore.title')}>
      <ScreenScroll>
        {step.name === 'idle' && (
          <StateMessage
            icon={ArchiveRestore}
            message={t('backup.restore.introMessage')}
            title={t('backup.restore.introTitle')}>
            <ButtonAction label={t('backup.restore.chooseFile')} onPress={chooseFile} />
          </StateMessage>
        )}
        {step.name === 'reading' && <StateLoading />}
        {step.name === 'failed' && (
          <StateMessage
            icon={FileExclamationPoint}
            message={t(`backup.errors.${step.errorCode}`, { limit: MAX_BACKUP_MEGABYTES })}
            title={t('backup.errors.title')}
            tone="danger">
            <ButtonAction label={t('backup.restore.chooseAnother')} onPress={chooseFile} />
          </StateMessage>
        )}
        {step.name === 'restored' && (
          <StateRestored>
            <SectionUnrestoredSets
              backup={step.backup}
              onSelect={(recordSet) => setStep({ ...step, name: 'preview', recordSet })}
            />
          </StateRestored>
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}

function buildPreviewStep(backup: Backup): Step {
  return { name: 'preview', backup, recordSet: listNonEmptySets(backup)[0] ?? backup.phone }
}
