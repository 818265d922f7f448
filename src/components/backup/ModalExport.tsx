import FileDown from 'lucide-react-native/icons/file-down'
import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { selectExportablePacks } from '../../redux/backup/backupSelectors'
import { exportBackup } from '../../redux/backup/backupThunks'
import { useAppDispatch, useShallowSelector } from '../../redux/hooks'
import { toggleSelection } from '../forms/toggleSelection'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import { formatPackNumber } from '../packs/formatPackName'
import ModalPrompt from '../sheets/ModalPrompt'

type Props = { onClose: () => void }

export default function ModalExport(props: Props): React.ReactElement {
  const { onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const packs = useShallowSelector(selectExportablePacks)
  const { errorMessage, isPending, runRequest } = useRequest()
  const [excludedPackIds, setExcludedPackIds] = useState<string[]>([])

  async function exportAndClose(): Promise<void> {
    const packIds = packs.map(({ id }) => id).filter((id) => !excludedPackIds.includes(id))
    await dispatch(exportBackup(packIds))
    onClose()
  }

  return (
    <ModalPrompt
      footer={
        <>
          <BannerError message={errorMessage} />
          <ButtonAction
            isLoading={isPending}
            label={t('backup.export.submit')}
            onPress={() => runRequest(exportAndClose)}
          />
          <ButtonAction label={t('common.cancel')} onPress={onClose} variant="plain" />
        </>
      }
      icon={FileDown}
      message={t('backup.export.message')}
      onDismiss={onClose}
      title={t('backup.export.title')}
      tone="success">
      {packs.map((pack) => (
        <RowCheckbox
          detail={t('backup.export.packDetail')}
          isChecked={!excludedPackIds.includes(pack.id)}
          isOutlined
          key={pack.id}
          onChange={() => setExcludedPackIds(toggleSelection(excludedPackIds, pack.id))}
          title={t('backup.export.includePack', { pack: formatPackNumber(pack) })}
        />
      ))}
      <BannerNotice icon={Lock} message={t('backup.export.privacy')} tone="neutral" />
    </ModalPrompt>
  )
}
