import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'

import type { Membership } from '../../generated/api'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalOwnDens from './ModalOwnDens'

type Props = { membership: Membership }

export default function RowOwnDens(props: Props): React.ReactElement {
  const { membership } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()

  function editDens(): void {
    showSheet<boolean>((close) => <ModalOwnDens membership={membership} onClose={close} />)
  }

  return (
    <RowItem
      detail={membership.dens.join(', ') || t('members.dens.all')}
      leading={<TileIcon icon={PawPrint} tone="orange" />}
      onPress={editDens}
      title={t('members.dens.title')}
    />
  )
}
