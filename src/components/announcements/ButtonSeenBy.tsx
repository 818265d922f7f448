import { useNavigation } from '@react-navigation/native'
import CheckCheck from 'lucide-react-native/icons/check-check'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Message } from '../../generated/api'
import { selectChatOverview } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'

type Props = { message: Message }

/** Renders nothing for a parent, who receives no read positions. */
export default function ButtonSeenBy(props: Props): React.ReactElement | null {
  const { message } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const readSequences = useAppSelector(selectChatOverview).familyReadSequences
  if (readSequences.length === 0) {
    return null
  }
  const seenCount = readSequences.filter((sequence) => sequence >= message.sequence).length
  return (
    <Row style={styles.row}>
      <ButtonLink
        icon={CheckCheck}
        label={t('chat.message.seenBy', { count: readSequences.length, seenCount })}
        onPress={() =>
          navigation.navigate('WhoKnows', { channelId: message.channelId, messageId: message.id })
        }
      />
    </Row>
  )
}

// The link's touch target overlaps the card's gap and padding.
const styles = StyleSheet.create({ row: { marginVertical: -8 } })
