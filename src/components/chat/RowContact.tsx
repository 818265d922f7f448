import type { Contact } from '../../generated/api'
import { useFormatDens } from '../dens/useFormatDens'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import { formatUserName } from '../members/memberDisplay'
import { formatContactDetail } from './chatDisplay'

type Props = { contact: Contact; isDisabled?: boolean; onPress?: () => void }

export default function RowContact(props: Props): React.ReactElement {
  const { contact, ...rowProps } = props
  const formatDens = useFormatDens()
  const name = formatUserName(contact)
  return (
    <RowItem
      {...rowProps}
      detail={formatContactDetail(contact, formatDens)}
      leading={<TileInitials name={name} />}
      title={name}
    />
  )
}
