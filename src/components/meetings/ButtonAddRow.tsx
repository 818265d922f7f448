import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import ButtonIcon from '../kit/ButtonIcon'
import ButtonLink from '../kit/ButtonLink'

type Props = { accessibilityLabel: string; onPress: () => void }

/** The editor's Add link. A narrow screen shows only its icon, which leaves room for the tabs. */
export default function ButtonAddRow(props: Props): React.ReactElement {
  const { accessibilityLabel, onPress } = props
  const { t } = useTranslation()
  const isNarrowScreen = useIsNarrowScreen()
  return isNarrowScreen ? (
    <View style={styles.inGutter}>
      <ButtonIcon color="primary" icon={Plus} label={accessibilityLabel} onPress={onPress} />
    </View>
  ) : (
    <ButtonLink {...props} icon={Plus} label={t('common.add')} />
  )
}

const styles = StyleSheet.create({ inGutter: { marginRight: -SCREEN_GUTTER } })
