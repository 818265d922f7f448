import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { joinDetails } from '../../domain/text'
import type { Message } from '../../generated/api'
import { selectUserId } from '../../redux/chat/chatSelectors'
import { selectPoll } from '../../redux/chat/noticeBoardsSlice'
import { useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { useMessageMenu } from '../chat/useMessageMenu'
import { useSenderTitle } from '../chat/useSenderTitle'
import { useHasLargeText } from '../hooks/useHasLargeText'
import ButtonIcon from '../kit/ButtonIcon'
import Card from '../kit/Card'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import TextLinked from '../kit/TextLinked'
import TextPair from '../kit/TextPair'
import TileInitials from '../kit/TileInitials'
import { formatUserName } from '../members/memberDisplay'
import ObserverSeen from '../notices/ObserverSeen'
import ButtonSeenBy from './ButtonSeenBy'
import CardAttachedEvent from './CardAttachedEvent'
import SectionPoll from './SectionPoll'
import { useLeaderActions } from './useLeaderActions'
import { useMessageAge } from './useMessageAge'

type Props = { isUnread?: boolean; message: Message }

function CardAnnouncement(props: Props): React.ReactElement {
  const { isUnread, message } = props
  const { body, eventId, id, sender, sentAt } = message
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  const age = useMessageAge(sentAt)
  const poll = useAppSelector((state) => selectPoll(state, id))
  const packId = useAppSelector(selectPackProfile).id
  const isOwn = useAppSelector(selectUserId) === sender?.id
  const senderTitle = useSenderTitle(message)
  const openMenu = useMessageMenu(message, useLeaderActions(id))
  const name = formatUserName(sender)
  return (
    <Card style={styles.card}>
      <Row gap={12}>
        {!hasLargeText && <TileInitials name={name} />}
        <TextPair
          detail={joinDetails(senderTitle, age)}
          title={name}
          trailing={isUnread && !isOwn && <Tag label={t('announcements.unread')} tone="warning" />}
        />
        <View style={styles.menu}>
          <ButtonIcon
            color="textMuted"
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={openMenu}
          />
        </View>
      </Row>
      <View>
        <TextLinked role="article" text={body} variant={poll ? 'itemTitle' : 'body'} />
        <ObserverSeen id={id} packId={packId} />
      </View>
      {eventId !== null && <CardAttachedEvent eventId={eventId} />}
      {poll && <SectionPoll poll={poll} />}
      <ButtonSeenBy message={message} />
    </Card>
  )
}

export default memo(CardAnnouncement)

const styles = StyleSheet.create({
  card: { gap: 10 },
  // The menu's touch target overlaps the row's gap and the card's padding.
  menu: { marginLeft: -12, marginRight: -10 },
})
