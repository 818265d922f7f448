import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ScreenRestorePreview from '../../components/backup/ScreenRestorePreview'
import StateRestored from '../../components/backup/StateRestored'
import ButtonAction from '../../components/kit/ButtonAction'
import StateLoading from '../../components/kit/StateLoading'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { type Backup, MAX_BACKUP_MEGABYTES } from '../../domain/backup/backup'
import { BackupError, type BackupErrorCode } from '../../domain/backup/BackupError'
import { pickBackup } from '../../redux/backup/backupThunks'
import { useAppDispatch } from '../../redux/hooks'

type Step =
  | { name: 'idle' | 'reading' | 'restored' }
  | { name: 'failed'; errorCode: BackupErrorCode | 'unreadable' }
  | { name: 'preview'; backup: Backup }

export default function BackupRestore(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [step, setStep] = useState<Step>({ name: 'idle' })

  async function chooseFile(): Promise<void> {
    setStep({ name: 'reading' })
    try {
      const backup = await dispatch(pickBackup())
      setStep(backup ? { name: 'preview', backup } : step)
    } catch (error) {
      const errorCode = error instanceof BackupError ? error.code : 'unreadable'
      setStep({ name: 'failed', errorCode })
    }
  }

  if (step.name === 'preview') {
    return (
      <ScreenRestorePreview backup={step.backup} onRestored={() => setStep({ name: 'restored' })} />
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
        {step.name === 'restored' && <StateRestored />}
      </ScreenScroll>
    </ScreenLayout>
  )
}
