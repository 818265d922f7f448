import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { RANK_ADVENTURE_COUNT } from '../../domain/progress/advancements'
import type { ColorName } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'
import Row from '../kit/Row'

export const ADVENTURE_BAR_HEIGHT = 5

type Props = { color: ColorName; doneCount: number }

/** One segment for each adventure of a rank. */
export default function BarAdventures(props: Props): React.ReactElement {
  const { color, doneCount } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  return (
    <Row
      aria-label={t('progress.adventureCount', { total: RANK_ADVENTURE_COUNT, value: doneCount })}
      gap={3}
      role="img">
      {Array.from({ length: RANK_ADVENTURE_COUNT }, (_value, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors[index < doneCount ? color : 'surfaceMuted'] },
          ]}
        />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  segment: { borderRadius: 3, flex: 1, height: ADVENTURE_BAR_HEIGHT },
})
