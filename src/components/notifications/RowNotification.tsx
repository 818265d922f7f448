import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { isEventChangeKind } from '../../domain/notifications/notificationKinds'
import { joinDetails, splitLines } from '../../domain/text'
import { convertToLocal } from '../../domain/time/localTime'
import type { Notification } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectMemberships, selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import { useMaxLineCount } from '../hooks/useMaxLineCount'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import Row from '../kit/Row'
import { rowStyles } from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileIcon from '../kit/TileIcon'
import TouchArea from '../kit/TouchArea'
import ObserverSeen from '../notices/ObserverSeen'
import { formatPackNumber } from '../packs/formatPackName'
import { NOTIFICATION_STYLES } from './notificationStyles'

type Props = { notification: Notification; onPress: () => void }

export default function RowNotification(props: Props): React.ReactElement {
  const { body, createdAt, id, isRead, kind, packId, title } = props.notification
  const { t } = useTranslation()
  const { formatTime } = useClockFormat()
  const lineCount = useMaxLineCount()
  const memberships = useAppSelector(selectMemberships)
  const { time } = convertToLocal(createdAt, useAppSelector(selectTimeZone))
  const pack = memberships.find((membership) => membership.pack.id === packId)?.pack
  const packLabel = pack && memberships.length > 1 ? formatPackNumber(pack) : ''
  return (
    <TouchArea onPress={props.onPress} style={[rowStyles.row, styles.row]}>
      <TileIcon {...NOTIFICATION_STYLES[kind]} />
      <Column flexGrow gap={2}>
        <AppText numberOfLines={lineCount} variant="itemTitle">
          {title}
        </AppText>
        <AppText color={isRead ? 'textMuted' : 'text'} numberOfLines={lineCount} variant="detail">
          {preventValueBreaks(splitLines(body).join('\n'))}
        </AppText>
        <Row justifyContent="space-between" style={styles.footer}>
          <AppText color="textMuted" style={layoutStyles.shrink} variant="label">
            {joinDetails(formatTime(time), packLabel)}
          </AppText>
          {!isRead && <Tag label={t('notifications.unread')} tone="primary" />}
        </Row>
      </Column>
      {isEventChangeKind(kind) && <ObserverSeen id={id} packId={packId} />}
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  // The tag's height, so that a row keeps its size when it is read.
  footer: { minHeight: 24 },
  row: { alignItems: 'flex-start' },
})
