import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { selectHasLocalMeetings } from '../../redux/home/homeSelectors'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsParent } from '../../redux/packs/packSelectors'
import { packActivated } from '../../redux/packs/packsSlice'
import BannerNotice from '../kit/BannerNotice'

/** For a den leader who planned without a pack, and then joined one as a parent. */
export default function BannerLocalPlans(): React.ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isShown = useAppSelector((state) => selectIsParent(state) && selectHasLocalMeetings(state))
  return isShown ? (
    <View style={styles.container}>
      <BannerNotice
        action={{
          label: t('family.localPlans.open'),
          onPress: () => dispatch(packActivated(null)),
        }}
        icon={Smartphone}
        message={t('family.localPlans.message')}
        tone="primary"
      />
    </View>
  ) : null
}

const styles = StyleSheet.create({ container: { paddingTop: 4 } })
