import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Signpost from 'lucide-react-native/icons/signpost'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../../components/kit/ButtonAction'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import type { EndedPack } from '../../redux/packs/packsSlice'

type Props = StaticScreenProps<{ pack: EndedPack }>

export default function MembershipEnded(props: Props): React.ReactElement {
  const { isMissing, number } = props.route.params.pack
  const textKey = isMissing ? 'sync.packMissing' : 'members.ended'
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ScreenLayout leading="close">
      <ScreenScroll>
        <StateMessage
          icon={Signpost}
          message={t(`${textKey}.message`)}
          title={t(`${textKey}.title`, { number })}>
          <ButtonAction label={t('common.continue')} onPress={navigation.goBack} />
        </StateMessage>
      </ScreenScroll>
    </ScreenLayout>
  )
}
