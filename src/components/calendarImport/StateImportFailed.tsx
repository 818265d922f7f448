import CalendarX from 'lucide-react-native/icons/calendar-x'
import { useTranslation } from 'react-i18next'

import type { CalendarErrorReason } from '../../domain/calendar/parsing/CalendarError'
import ButtonAction from '../kit/ButtonAction'
import StateMessage from '../kit/StateMessage'

type Props = {
  onEditLink: () => void
  onLoadLink: (url: string) => void
  onPickFile: () => void
  reason: CalendarErrorReason
  /** The link that failed, or undefined for a file. */
  url: string | undefined
}

const TEMPORARY_REASONS: CalendarErrorReason[] = [
  'empty',
  'hostError',
  'network',
  'timeout',
  'truncated',
]

export default function StateImportFailed(props: Props): React.ReactElement {
  const { onEditLink, onLoadLink, onPickFile, reason, url } = props
  const { t } = useTranslation()
  const actions = url
    ? [
        { label: t('calendarImport.failure.anotherLink'), onPress: onEditLink },
        { label: t('calendarImport.chooseFile'), onPress: onPickFile },
      ]
    : [
        { label: t('calendarImport.failure.anotherFile'), onPress: onPickFile },
        { label: t('calendarImport.failure.useLink'), onPress: onEditLink },
      ]
  if (url && TEMPORARY_REASONS.includes(reason)) {
    actions.unshift({ label: t('common.tryAgain'), onPress: () => onLoadLink(url) })
  }
  const cause = t(
    `calendarImport.failure.reasons.${reason === 'webPage' && !url ? 'webPageFile' : reason}`,
  )
  return (
    <StateMessage
      icon={CalendarX}
      message={t('calendarImport.failure.message', { cause })}
      title={t('calendarImport.failure.title')}
      tone="danger">
      {actions.map((action, index) => (
        <ButtonAction {...action} key={action.label} variant={index === 0 ? 'primary' : 'plain'} />
      ))}
    </StateMessage>
  )
}
