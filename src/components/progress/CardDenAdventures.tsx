import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { RANK_ADVENTURE_COUNT } from '../../domain/progress/advancements'
import { countUndatedAdventures, type DenYear } from '../../domain/progress/denYear'
import { listDenOpenWork } from '../../domain/progress/makeUps'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import ButtonAdventure from './ButtonAdventure'
import { getAdventureIcon } from './progressDisplay'
import { useAddElective } from './useAddElective'

type Props = { denYear: DenYear }

/** The rank's eight adventures, each as done, planned or without a date. */
export default function CardDenAdventures(props: Props): React.ReactElement {
  const { adventures, den, doneCount, lastDate } = props.denYear
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const addElective = useAddElective(props.denYear)
  const unchosenCount = Math.max(RANK_ADVENTURE_COUNT - adventures.length, 0)
  const undatedCount = countUndatedAdventures(props.denYear)

  function openAdventure(adventureId: string): void {
    navigation.navigate('AdventureDetail', { adventureId, denId: den.id })
  }

  function renderTag(): React.ReactElement | null {
    if (doneCount === RANK_ADVENTURE_COUNT) {
      return listDenOpenWork(props.denYear).atHome.length > 0 ? (
        <Tag label={t('progress.den.atHomeLeft')} tone="warning" />
      ) : (
        <Tag label={t('progress.den.allDone')} tone="success" />
      )
    }
    if (lastDate < today) {
      return null
    }
    return undatedCount > 0 ? (
      <Tag label={t('progress.den.undated', { count: undatedCount })} tone="warning" />
    ) : (
      <Tag label={t('progress.den.allPlanned')} tone="success" />
    )
  }

  return (
    <Card isRaised>
      <Row flexWrap justifyContent="space-between">
        <AppText role="heading" style={layoutStyles.shrink} variant="title">
          {t('progress.adventureCount', { total: RANK_ADVENTURE_COUNT, value: doneCount })}
        </AppText>
        {renderTag()}
      </Row>
      <View style={styles.grid}>
        {adventures.map(({ adventure, status }) => (
          <ButtonAdventure
            accessibilityLabel={`${adventure.name}, ${t(`progress.statuses.${status}`)}`}
            icon={getAdventureIcon(adventure)}
            key={adventure.id}
            label={adventure.name}
            onPress={() => openAdventure(adventure.id)}
            status={status}
          />
        ))}
        {Array.from({ length: unchosenCount }, (_value, index) => (
          <ButtonAdventure
            icon={Plus}
            key={index}
            label={t('progress.electives.pick')}
            onPress={addElective}
            status="undated"
          />
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6, rowGap: 8 },
})
