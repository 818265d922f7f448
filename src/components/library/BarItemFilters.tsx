import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { TAGS_BY_KIND } from '../../domain/library/items'
import type { ItemFilter } from '../../domain/library/search'
import type { ItemKind } from '../../generated/api'
import InputSearch from '../forms/InputSearch'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import ButtonLink from '../kit/ButtonLink'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import Column from '../kit/Column'
import Row from '../kit/Row'
import { formatTag } from './formatTag'

type Props = {
  /** Shown after the last chip. */
  action: React.ReactNode
  filter: ItemFilter
  /** The selected tab, whose chips are offered. */
  kind: ItemKind
  onChange: (filter: ItemFilter) => void
}

export default function BarItemFilters(props: Props): React.ReactElement {
  const { action, filter, kind, onChange } = props
  const { noSupplies = false, query = '', sort } = filter
  const { t } = useTranslation()
  const updateFilter = (values: Partial<ItemFilter>): void => onChange({ ...filter, ...values })
  const isNarrowScreen = useIsNarrowScreen()
  const sortProps = {
    icon: ArrowDownUp,
    label: t(`library.sortLabels.${sort}`),
    onPress: () => updateFilter({ sort: sort === 'rating' ? 'newest' : 'rating' }),
  }
  return (
    <Column gap={8} style={styles.bar}>
      <Row flexWrap gap={12}>
        <View style={styles.search}>
          <InputSearch onChange={(text) => updateFilter({ query: text })} value={query} />
        </View>
        {isNarrowScreen && query !== '' ? (
          <ButtonIcon {...sortProps} color="primary" />
        ) : (
          <ButtonLink
            {...sortProps}
            accessibilityLabel={sortProps.label}
            label={t(`library.sorts.${sort}`)}
          />
        )}
      </Row>
      <ChipRow key={kind}>
        <Chip
          isSelected={!filter.tag && !noSupplies}
          label={t('library.list.all')}
          onPress={() => updateFilter({ noSupplies: false, tag: undefined })}
        />
        {kind === 'activity' && (
          <Chip
            isSelected={noSupplies}
            label={t('library.noSupplies')}
            onPress={() => updateFilter({ noSupplies: !noSupplies })}
            role="checkbox"
          />
        )}
        {TAGS_BY_KIND[kind].map((tag) => (
          <Chip
            isSelected={tag === filter.tag}
            key={tag}
            label={formatTag(tag)}
            onPress={() => updateFilter({ tag })}
          />
        ))}
        {action}
      </ChipRow>
      {filter.kinds.length > 1 && (
        <AppText color="textMuted" variant="overline">
          {t('library.list.allTabs')}
        </AppText>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  bar: { marginBottom: 8 },
  search: { flexBasis: 160, flexGrow: 1 },
})
