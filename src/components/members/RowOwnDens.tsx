import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'

import type { Membership } from '../../generated/api'
import { useFormatDens } from '../dens/useFormatDens'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatHouseholdDens } from './memberDisplay'
import ModalHouseholdDens from './ModalHouseholdDens'

type Props = { membership: Membership }

export default function RowOwnDens(props: Props): React.ReactElement {
  const { dens, pack } = props.membership
  const { t } = useTranslation()
  const formatDens = useFormatDens(pack.id)
  const showSheet = useShowSheet()

  function editDens(): void {
    showSheet<boolean>((close) => (
      <ModalHouseholdDens initialDens={dens} onClose={close} packId={pack.id} />
    ))
  }

  return (
    <RowItem
      detail={formatHouseholdDens(dens, formatDens)}
      leading={<TileIcon icon={PawPrint} tone="orange" />}
      onPress={editDens}
      title={t('members.dens.title')}
    />
  )
}
