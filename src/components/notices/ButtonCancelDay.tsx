import { useNavigation } from '@react-navigation/native'
import CloudSnow from 'lucide-react-native/icons/cloud-snow'
import { useTranslation } from 'react-i18next'

import ButtonLink from '../kit/ButtonLink'
import { useCancelDay } from './useCancelDay'

export default function ButtonCancelDay(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const day = useCancelDay()
  return day ? (
    <ButtonLink
      icon={CloudSnow}
      label={t(`notices.cancelDay.titles.${day}`)}
      onPress={() => navigation.navigate('CancelDay')}
    />
  ) : null
}
