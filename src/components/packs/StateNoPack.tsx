import { useNavigation } from '@react-navigation/native'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../kit/ButtonAction'
import StateMessage from '../kit/StateMessage'

export default function StateNoPack(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <StateMessage icon={Users} message={t('packs.empty.message')} title={t('packs.empty.title')}>
      <ButtonAction
        label={t('packs.create.title')}
        onPress={() => navigation.navigate('PackCreate')}
      />
      <ButtonAction
        label={t('packs.join.title')}
        onPress={() => navigation.navigate('PackJoin')}
        variant="tonal"
      />
    </StateMessage>
  )
}
