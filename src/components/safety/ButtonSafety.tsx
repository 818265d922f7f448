import { useNavigation } from '@react-navigation/native'
import ShieldPlus from 'lucide-react-native/icons/shield-plus'
import { useTranslation } from 'react-i18next'

import ButtonIcon from '../kit/ButtonIcon'

export default function ButtonSafety(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ButtonIcon
      icon={ShieldPlus}
      label={t('safety.title')}
      onPress={() => navigation.navigate('Safety')}
    />
  )
}
