import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'

import type { Membership } from '../../generated/api'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalPhoneNumber from './ModalPhoneNumber'

type Props = { membership: Membership }

export default function RowOwnPhoneNumber(props: Props): React.ReactElement {
  const { membership } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()

  function editPhoneNumber(): void {
    showSheet<boolean>((close) => <ModalPhoneNumber membership={membership} onClose={close} />)
  }

  return (
    <RowItem
      detail={membership.phoneNumber || t('members.phone.none')}
      leading={<TileIcon icon={Phone} tone="success" />}
      onPress={editPhoneNumber}
      title={t('members.phone.title')}
    />
  )
}
