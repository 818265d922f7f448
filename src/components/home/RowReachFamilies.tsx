import { useNavigation } from '@react-navigation/native'
import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'

import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'
import ButtonCancelDay from '../notices/ButtonCancelDay'

/** Links to the drafts and, on a day with events, to canceling them. */
export default function RowReachFamilies(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Row flexWrap justifyContent="space-evenly">
      <ButtonLink
        icon={Mail}
        label={t('home.messageFamilies')}
        onPress={() => navigation.navigate('Drafts')}
      />
      <ButtonCancelDay />
    </Row>
  )
}
