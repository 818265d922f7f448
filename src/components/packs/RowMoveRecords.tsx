import FolderUp from 'lucide-react-native/icons/folder-up'
import { useTranslation } from 'react-i18next'

import type { Pack } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalMoveRecords from './ModalMoveRecords'

type Props = { pack: Pack }

export default function RowMoveRecords(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const isMoving = useAppSelector((state) => state.planning.pendingMove?.packId === props.pack.id)

  function showPreview(): void {
    showSheet((close) => <ModalMoveRecords onClose={close} pack={props.pack} />)
  }

  return (
    <RowItem
      detail={t(isMoving ? 'packs.move.movingDetail' : 'packs.move.detail')}
      leading={<TileIcon icon={FolderUp} tone="teal" />}
      onPress={isMoving ? undefined : showPreview}
      title={
        isMoving ? t('packs.move.moving', { number: props.pack.number }) : t('packs.create.upload')
      }
    />
  )
}
