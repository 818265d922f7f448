import { useAnnouncement } from '../hooks/useAnnouncement'
import AppText from '../kit/AppText'

type Props = { message: string | undefined }

export default function TextFieldError(props: Props): React.ReactElement | null {
  const { message } = props
  useAnnouncement(message)
  return message === undefined ? null : (
    <AppText aria-live="polite" color="danger" role="alert" variant="detail">
      {message}
    </AppText>
  )
}
