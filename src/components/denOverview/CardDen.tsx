import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { formatDen, getRankTone } from '../dens/denDisplay'
import TileGrade from '../dens/TileGrade'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Column from '../kit/Column'
import Row from '../kit/Row'
import TouchArea from '../kit/TouchArea'
import BarAdventures from '../progress/BarAdventures'
import { useDenYear } from '../progress/useDenYear'

type Props = { denId: string; style?: StyleProp<ViewStyle> }

/** A den's name, size and progress. It opens the den's page. */
export default function CardDen(props: Props): React.ReactElement | null {
  const { denId, style } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isNarrowScreen = useIsNarrowScreen()
  const denYear = useDenYear({ denId })
  if (!denYear) {
    return null
  }
  const { den, doneCount, rank, scoutCount } = denYear
  return (
    <TouchArea onPress={() => navigation.navigate('DenDetail', { denId })} style={style}>
      <Card style={styles.card}>
        <Row gap={8}>
          <TileGrade rank={rank} size={isNarrowScreen ? 30 : 34} />
          <Column flexGrow gap={0}>
            <AppText numberOfLines={2} style={styles.name} variant="itemTitle">
              {formatDen(den)}
            </AppText>
            <AppText color="textMuted" variant="label">
              {t('progress.scoutCount', { count: scoutCount })}
            </AppText>
          </Column>
        </Row>
        {rank && <BarAdventures color={getRankTone(rank)} doneCount={doneCount} />}
      </Card>
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 9, justifyContent: 'space-between', padding: 12 },
  // Keeps "Arrow of Light" on one line in half of a 390-point screen.
  name: { fontSize: 14, marginRight: -10 },
})
