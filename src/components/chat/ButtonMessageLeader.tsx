import { useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import ButtonAction from '../kit/ButtonAction'

export default function ButtonMessageLeader(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const membership = useAppSelector(selectActiveMembership)
  const isOffline = useAppSelector(selectIsOffline)
  if (membership?.role !== 'parent') {
    return null
  }
  return (
    <ButtonAction
      icon={MessageCircle}
      isDisabled={isOffline}
      label={t('chat.messageLeader')}
      onPress={() => navigation.navigate('ContactPicker', { packId: membership.pack.id })}
      variant="tonal"
    />
  )
}
