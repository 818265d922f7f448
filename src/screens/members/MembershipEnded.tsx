import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Signpost from 'lucide-react-native/icons/signpost'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../../components/kit/ButtonAction'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import type { Pack } from '../../generated/api'

type Props = StaticScreenProps<{ pack: Pack }>

export default function MembershipEnded(props: Props): React.ReactElement {
  const { number } = props.route.params.pack
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ScreenLayout leading="close">
      <ScreenScroll>
        <StateMessage
          icon={Signpost}
          message={t('members.ended.message')}
          title={t('members.ended.title', { number })}>
          <ButtonAction label={t('common.continue')} onPress={navigation.goBack} />
        </StateMessage>
      </ScreenScroll>
    </ScreenLayout>
  )
}
