import type { Contact } from '../../generated/api'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import { formatContactDetail, formatUserName } from './chatDisplay'

type Props = { contact: Contact; isDisabled?: boolean; onPress?: () => void }

export default function RowContact(props: Props): React.ReactElement {
  const { contact, ...rowProps } = props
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
