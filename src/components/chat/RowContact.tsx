import type { Contact } from '../../generated/api'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import { formatUserName } from '../members/memberDisplay'
import { useFormatContactDetail } from './useFormatContactDetail'

type Props = { contact: Contact; isDisabled?: boolean; onPress?: () => void }

export default function RowContact(props: Props): React.ReactElement {
  const { contact, ...rowProps } = props
  const formatContactDetail = useFormatContactDetail()
  const name = formatUserName(contact)
  return (
    <RowItem
      {...rowProps}
      detail={formatContactDetail(contact)}
      leading={<TileInitials name={name} />}
      title={name}
    />
  )
}
