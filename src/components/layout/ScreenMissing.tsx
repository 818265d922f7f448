import { useNavigation } from '@react-navigation/native'
import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../kit/ButtonAction'
import StateMessage from '../kit/StateMessage'
import ScreenLayout from './ScreenLayout'
import ScreenScroll from './ScreenScroll'

type Props = { message: string; title: string }

/** Replaces a screen whose record was deleted or is no longer visible to this user. */
export default function ScreenMissing(props: Props): React.ReactElement {
  const { message, title } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ScreenLayout>
      <ScreenScroll>
        <StateMessage icon={SearchX} message={message} title={title}>
          <ButtonAction label={t('common.goBack')} onPress={navigation.goBack} variant="tonal" />
        </StateMessage>
      </ScreenScroll>
    </ScreenLayout>
  )
}
