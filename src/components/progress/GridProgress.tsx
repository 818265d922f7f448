import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'

import type { Advancement } from '../../domain/progress/advancements'
import type { DenYear } from '../../domain/progress/denYear'
import { listTrackedAdventures } from '../../domain/progress/progressGrid'
import { hasCompleted } from '../../domain/progress/scoutProgress'
import { useAppTheme } from '../../global/theme/theme'
import CardRows from '../kit/CardRows'
import CardSegment from '../kit/CardSegment'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import { getAdventureIcon } from './progressDisplay'
import RowScoutGrid, { gridStyles } from './RowScoutGrid'

const STICKY_HEADER_INDICES = [0]

type Props = { denYear: DenYear }

/** Scouts by adventure. The list below it names the columns, in their order. */
export default function GridProgress(props: Props): React.ReactElement {
  const { den, scouts, year } = props.denYear
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const { colors } = useAppTheme()
  const navigation = useNavigation()
  const adventures = listTrackedAdventures(props.denYear)

  function renderColumnIcon(adventure: Advancement): React.ReactElement {
    const Glyph = getAdventureIcon(adventure)
    return (
      <View key={adventure.id} style={gridStyles.cell}>
        <Glyph color={colors.primary} size={20} />
      </View>
    )
  }

  function renderLegendRow(adventure: Advancement): React.ReactElement {
    const value = scouts.filter((progress) => hasCompleted(progress, adventure.id)).length
    return (
      <RowItem
        detail={t('progress.adventure.earnedCount', { total: scouts.length, value })}
        key={adventure.id}
        leading={<TileIcon icon={getAdventureIcon(adventure)} />}
        onPress={() =>
          navigation.navigate('AdventureDetail', { adventureId: adventure.id, denId: den.id })
        }
        title={adventure.name}
      />
    )
  }

  return (
    <FlatList
      ListFooterComponent={
        <Section title={t('progress.grid.adventures')} variant="overline">
          <CardRows>{adventures.map(renderLegendRow)}</CardRows>
        </Section>
      }
      ListHeaderComponent={
        <CardSegment isFirst isLast={scouts.length === 0}>
          <View aria-hidden style={[gridStyles.row, gridStyles.cells]}>
            {adventures.map(renderColumnIcon)}
          </View>
        </CardSegment>
      }
      contentContainerStyle={contentStyle}
      data={scouts}
      keyExtractor={({ scout }) => scout.id}
      renderItem={({ index, item }) => (
        <CardSegment isFirst={false} isLast={index === scouts.length - 1}>
          <RowScoutGrid
            adventures={adventures}
            onPress={() =>
              navigation.navigate('ScoutDetail', { denId: den.id, scoutId: item.scout.id, year })
            }
            progress={item}
          />
        </CardSegment>
      )}
      stickyHeaderIndices={STICKY_HEADER_INDICES}
    />
  )
}
