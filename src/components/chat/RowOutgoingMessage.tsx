import Pencil from 'lucide-react-native/icons/pencil'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ApiError, getErrorMessage } from '../../api/ApiError'
import { isUnconfirmed, type OutgoingMessage } from '../../domain/chat/conversation'
import { selectCanSend } from '../../redux/chat/chatSelectors'
import { messageDiscarded, messageSubmitted } from '../../redux/chat/chatSlice'
import { editFailedMessage } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { useAnnouncement } from '../hooks/useAnnouncement'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import Column from '../kit/Column'
import { useShowActions } from '../sheets/useShowActions'
import TextMessageBody from './TextMessageBody'
import { useCopyAction } from './useCopyAction'

type Props = { message: OutgoingMessage }

export default function RowOutgoingMessage(props: Props): React.ReactElement {
  const { errorCode, ...input } = props.message
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showActions = useShowActions()
  const copyAction = useCopyAction(input.body)
  const canSend = useAppSelector(selectCanSend)
  const hasFailed = errorCode !== undefined
  const needsEdit = errorCode === 'word_blocked'
  const failureText = formatFailure()
  useAnnouncement(failureText)

  function formatFailure(): string | undefined {
    if (!hasFailed) {
      return undefined
    }
    const reason = getErrorMessage(new ApiError(errorCode, 'Message was not confirmed.'))
    return isUnconfirmed(props.message)
      ? t('chat.message.unconfirmed')
      : t('chat.message.failed', { reason })
  }

  function openMenu(): void {
    showActions(t('chat.message.menu'), [
      copyAction,
      hasFailed && {
        detail: isUnconfirmed(props.message) ? t('chat.message.discardDetail') : undefined,
        icon: Trash,
        label: t('chat.message.discard'),
        onPress: () => dispatch(messageDiscarded(input)),
        tone: 'danger',
      },
    ])
  }

  return (
    <Column gap={3} style={styles.row}>
      <TextMessageBody body={input.body} isOwn onOpenMenu={openMenu} />
      <AppText
        align="right"
        aria-live="polite"
        color={hasFailed ? 'danger' : 'textMuted'}
        variant="label">
        {failureText ?? t('chat.message.sending')}
      </AppText>
      {needsEdit && (
        <ButtonLink
          icon={Pencil}
          label={t('chat.message.edit')}
          onPress={() => dispatch(editFailedMessage(input))}
        />
      )}
      {hasFailed && !needsEdit && (
        <ButtonLink
          icon={RotateCw}
          isDisabled={!canSend}
          label={t('common.tryAgain')}
          onPress={() => dispatch(messageSubmitted(input))}
        />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', paddingLeft: 44, paddingTop: 12 },
})
