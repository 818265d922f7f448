import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import type { DatedDen } from '../../domain/dens/denDirectory'
import { countDenScouts } from '../../domain/progress/denYear'
import { useAppSelector } from '../../redux/hooks'
import { selectProgressSource } from '../../redux/progress/progressSelectors'
import { formatDen, getRankTone } from '../dens/denDisplay'
import TileGrade from '../dens/TileGrade'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Column from '../kit/Column'
import Row from '../kit/Row'
import TouchArea from '../kit/TouchArea'
import DeferredContent from '../layout/DeferredContent'
import { ADVENTURE_BAR_HEIGHT } from '../progress/BarAdventures'
import BarDenProgress from './BarDenProgress'

type Props = { den: DatedDen; style?: StyleProp<ViewStyle>; year: number }

/** A den's name, size and progress. It opens the den's page. */
export default function CardDen(props: Props): React.ReactElement | null {
  const { den, style, year } = props
  const { id: denId, rank } = den
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isNarrowScreen = useIsNarrowScreen()
  const scoutCount = useAppSelector((state) =>
    countDenScouts(selectProgressSource(state), denId, year),
  )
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
        {rank && (
          <View style={styles.bar}>
            <DeferredContent>
              <BarDenProgress color={getRankTone(rank)} denId={denId} year={year} />
            </DeferredContent>
          </View>
        )}
      </Card>
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  bar: { height: ADVENTURE_BAR_HEIGHT },
  card: { flexGrow: 1, gap: 9, justifyContent: 'space-between', padding: 12 },
  // Keeps "Arrow of Light" on one line in half of a 390-point screen.
  name: { fontSize: 14, marginRight: -10 },
})
