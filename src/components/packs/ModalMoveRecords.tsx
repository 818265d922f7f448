import FolderUp from 'lucide-react-native/icons/folder-up'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pack } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { moveLocalRecords } from '../../redux/sync/moveLocalRecords'
import { toastShown } from '../../redux/toast/toastSlice'
import RowUploadEvents from '../calendarImport/RowUploadEvents'
import ButtonAction from '../kit/ButtonAction'
import ModalPrompt from '../sheets/ModalPrompt'

type Props = { onClose: () => void; pack: Pack }

export default function ModalMoveRecords(props: Props): React.ReactElement {
  const { onClose, pack } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [withheldEventIds, setWithheldEventIds] = useState<ReadonlySet<string>>(new Set())

  function moveRecords(): void {
    dispatch(toastShown(t('packs.move.moving', { number: pack.number })))
    onClose()
    dispatch(moveLocalRecords(pack.id, withheldEventIds))
  }

  return (
    <ModalPrompt
      footer={
        <>
          <ButtonAction label={t('packs.move.submit')} onPress={moveRecords} />
          <ButtonAction label={t('common.notNow')} onPress={onClose} variant="plain" />
        </>
      }
      icon={FolderUp}
      message={t('packs.move.message')}
      onDismiss={onClose}
      title={t('packs.move.title', { number: pack.number })}>
      <RowUploadEvents onChange={setWithheldEventIds} withheldIds={withheldEventIds} />
    </ModalPrompt>
  )
}
