import { useTranslation } from 'react-i18next'

import type { Message } from '../../generated/api'
import { selectChatOverview } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import AppText from '../kit/AppText'

type Props = { message: Message }

/** Renders nothing for a parent, who receives no read positions. */
export default function ButtonSeenBy(props: Props): React.ReactElement | null {
  const { message } = props
  const { t } = useTranslation()
  const readSequences = useAppSelector(selectChatOverview).familyReadSequences
  if (readSequences.length === 0) {
    return null
  }
  const seenCount = readSequences.filter((sequence) => sequence >= message.sequence).length
  return (
    <AppText color="textMuted" variant="label">
      {t('chat.message.seenBy', { count: readSequences.length, seenCount })}
    </AppText>
  )
}
