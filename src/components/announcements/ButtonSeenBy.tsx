import { useNavigation } from '@react-navigation/native'
import CheckCheck from 'lucide-react-native/icons/check-check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { MAX_ANNOUNCEMENT_NOTICE_DAYS } from '../../domain/limits'
import { filterReach } from '../../domain/notices/reach'
import { DAY_MS } from '../../domain/time/localTime'
import type { Message } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectHouseholdReach } from '../../redux/notices/reachSelectors'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'

type Props = { message: Message }

/** Renders nothing for a parent, or once the receipts may have expired. */
export default function ButtonSeenBy(props: Props): React.ReactElement | null {
  const { channelId, id: messageId, sentAt } = props.message
  const { t } = useTranslation()
  const navigation = useNavigation()
  const rows = useAppSelector((state) => selectHouseholdReach(state, { channelId, messageId }))
  const [mountedAtMs] = useState(Date.now)
  if (!rows?.length || mountedAtMs - Date.parse(sentAt) > MAX_ANNOUNCEMENT_NOTICE_DAYS * DAY_MS) {
    return null
  }
  const seenCount = filterReach(rows, 'seen').length
  return (
    <Row style={styles.row}>
      <ButtonLink
        icon={CheckCheck}
        label={t('chat.message.seenBy', { count: rows.length, seenCount })}
        onPress={() => navigation.navigate('WhoKnows', { channelId, messageId })}
      />
    </Row>
  )
}

// The link's touch target overlaps the card's gap and padding.
const styles = StyleSheet.create({ row: { marginVertical: -8 } })
