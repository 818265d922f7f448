import { useTranslation } from 'react-i18next'

import type { Channel } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectLeadsPack } from '../../redux/packs/packSelectors'
import AppText from '../kit/AppText'
import ListContacts from './ListContacts'
import RowContact from './RowContact'
import SectionChannelSettings from './SectionChannelSettings'
import { useContacts } from './useContacts'

type Props = { channel: Channel }

/** The server lists only the channel's leaders for a parent. */
export default function ListDenDetails(props: Props): React.ReactElement {
  const { channel } = props
  const { t } = useTranslation()
  const request = useContacts(channel.packId, channel.id)
  const isLeading = useAppSelector((state) => selectLeadsPack(state, channel.packId))
  const header = (
    <>
      <SectionChannelSettings channel={channel} />
      <AppText color="textMuted" variant="detail">
        {t(isLeading ? 'chat.den.leaderNote' : 'chat.den.parentNote')}
      </AppText>
    </>
  )
  return (
    <ListContacts
      header={header}
      renderRow={(contact) => <RowContact contact={contact} />}
      request={request}
    />
  )
}
