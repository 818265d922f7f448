import Plus from 'lucide-react-native/icons/plus'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import { getGearProgress, sortGear } from '../../domain/campouts/gear'
import { useAppTheme } from '../../global/theme/theme'
import { selectGear } from '../../redux/campouts/campoutSelectors'
import { useShallowSelector } from '../../redux/hooks'
import BannerNotice from '../kit/BannerNotice'
import CardSegment from '../kit/CardSegment'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import Column from '../kit/Column'
import { LIST_WINDOW_SIZE } from '../kit/listWindow'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import ScreenScroll from '../layout/ScreenScroll'
import CardChecklistProgress from './CardChecklistProgress'
import { listGearFilters } from './gearFilters'
import RowGear from './RowGear'
import StateNoGear from './StateNoGear'
import type { CampoutTabProps } from './types'
import { useGearActions } from './useGearActions'

export default function TabGear(props: CampoutTabProps): React.ReactElement {
  const { campout, header } = props
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const { colors } = useAppTheme()
  const { addAction } = useGearActions(campout.id)
  const gear = useShallowSelector((state) => selectGear(state, campout.id))
  const filters = useMemo(() => listGearFilters(sortGear(gear)), [gear])
  const [filterKey, setFilterKey] = useState<string>()
  if (gear.length === 0) {
    return (
      <ScreenScroll>
        {header}
        <StateNoGear campoutId={campout.id} />
      </ScreenScroll>
    )
  }
  // An assignee's filter disappears with their last item.
  const activeFilter = filters.find(({ key }) => key === filterKey) ?? filters[0]
  const isFilterEmpty = activeFilter.items.length === 0
  const { packedCount, totalCount, unassignedCount } = getGearProgress(gear)

  const listHeader = (
    <Column style={styles.header}>
      {header}
      <CardChecklistProgress
        fraction={packedCount / totalCount}
        recordIds={gear.map(({ id }) => id)}
        tag={
          unassignedCount > 0 && (
            <Tag
              label={t('campouts.gear.unassignedCount', { count: unassignedCount })}
              tone="warning"
            />
          )
        }
        title={t('campouts.gear.progress', { packedCount, totalCount })}
      />
      <ChipRow>
        {filters.map(({ key, label }) => (
          <Chip
            isSelected={key === activeFilter.key}
            key={key}
            label={label}
            onPress={() => setFilterKey(key)}
          />
        ))}
      </ChipRow>
      {isFilterEmpty && <BannerNotice message={t('campouts.gear.allPacked')} tone="success" />}
    </Column>
  )
  const listFooter = (
    <CardSegment isFirst={isFilterEmpty} isLast>
      <RowItem
        leading={<Plus color={colors.primary} size={24} />}
        onPress={addAction.onPress}
        title={addAction.label}
        titleColor="primary"
        trailing={null}
      />
    </CardSegment>
  )
  return (
    <FlatList
      ListFooterComponent={listFooter}
      ListHeaderComponent={listHeader}
      contentContainerStyle={contentStyle}
      data={activeFilter.items}
      initialNumToRender={14}
      renderItem={({ index, item }) => <RowGear isFirst={index === 0} item={item} />}
      windowSize={LIST_WINDOW_SIZE}
    />
  )
}

const styles = StyleSheet.create({ header: { marginBottom: 8 } })
