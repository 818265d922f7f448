import Award from 'lucide-react-native/icons/award'
import { useTranslation } from 'react-i18next'

import { useAwardProgress } from '../awards/useAwardProgress'
import ButtonLiveControl from './ButtonLiveControl'

type Props = { meetingId: string; onPress: () => void }

export default function ButtonLiveAwards(props: Props): React.ReactElement | null {
  const { meetingId, onPress } = props
  const { t } = useTranslation()
  const { givenCount, totalCount } = useAwardProgress(meetingId)
  if (totalCount === 0) {
    return null
  }
  return (
    <ButtonLiveControl
      accessibilityLabel={t('live.awardsLabel', { givenCount, totalCount })}
      icon={Award}
      label={t('common.countOf', { value: givenCount, total: totalCount })}
      onPress={onPress}
    />
  )
}
