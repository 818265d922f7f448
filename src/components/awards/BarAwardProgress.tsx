import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '../kit/AppText'
import BarProgress from '../kit/BarProgress'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import { useAwardProgress } from './useAwardProgress'

type Props = { meetingId: string }

export default function BarAwardProgress(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const { givenCount, totalCount } = useAwardProgress(props.meetingId)
  return (
    <Row gap={12} style={layoutStyles.grow}>
      <View style={[layoutStyles.grow, styles.bar]}>
        <BarProgress fraction={givenCount / totalCount} />
      </View>
      <AppText aria-live="polite" color="textMuted" style={layoutStyles.shrink} variant="label">
        {t('awards.progress', { givenCount, totalCount })}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({ bar: { minWidth: 40 } })
