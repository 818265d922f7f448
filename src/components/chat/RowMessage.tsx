import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { joinDetails } from '../../domain/text'
import { convertToLocal } from '../../domain/time/localTime'
import type { Message } from '../../generated/api'
import { selectUserId } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import Row from '../kit/Row'
import TileInitials from '../kit/TileInitials'
import { formatUserName } from '../members/memberDisplay'
import TextMessageBody from './TextMessageBody'
import { useMessageMenu } from './useMessageMenu'
import { useSenderTitle } from './useSenderTitle'

const AVATAR_SIZE = 36
const AVATAR_GAP = 8

type Props = { hasHeader: boolean; isLast: boolean; message: Message }

function RowMessage(props: Props): React.ReactElement {
  const { hasHeader, isLast, message } = props
  const { body, sender, senderRole, sentAt } = message
  const { t } = useTranslation()
  const { formatTime } = useClockFormat()
  const timeZone = useAppSelector(selectTimeZone)
  const isOwn = useAppSelector(selectUserId) === sender?.id
  const openMenu = useMessageMenu(message)
  const senderTitle = useSenderTitle(message)
  if (!sender) {
    return (
      <AppText align="center" color="textMuted" style={styles.separated} variant="detail">
        {t('chat.message.deleted')}
      </AppText>
    )
  }
  const name = formatUserName(sender)
  const time = formatTime(convertToLocal(sentAt, timeZone).time)
  const align = isOwn ? 'right' : undefined
  return (
    <Column gap={3} style={hasHeader ? styles.separated : styles.continued}>
      {hasHeader && (
        <AppText align={align} color="textMuted" style={styles.caption} variant="label">
          {isOwn ? time : joinDetails(name, senderRole !== 'parent' && senderTitle, time)}
        </AppText>
      )}
      <Row gap={AVATAR_GAP} style={styles.content}>
        <View style={styles.avatar}>
          {hasHeader && !isOwn && <TileInitials name={name} size={AVATAR_SIZE} />}
        </View>
        <Column flexGrow>
          <TextMessageBody body={body} isOwn={isOwn} onOpenMenu={openMenu} />
        </Column>
      </Row>
      {isOwn && isLast && (
        <AppText align={align} color="textMuted" style={styles.caption} variant="label">
          {t('chat.message.sent')}
        </AppText>
      )}
    </Column>
  )
}

export default memo(RowMessage)

const styles = StyleSheet.create({
  avatar: { minWidth: AVATAR_SIZE },
  caption: { marginLeft: AVATAR_SIZE + AVATAR_GAP, paddingHorizontal: 4 },
  content: { alignItems: 'flex-end' },
  continued: { paddingTop: 4 },
  separated: { paddingTop: 12 },
})
