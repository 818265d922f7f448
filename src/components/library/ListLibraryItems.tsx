import ListFilter from 'lucide-react-native/icons/list-filter'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import { type Listing, TAGS_BY_KIND } from '../../domain/library/items'
import type { ItemFilter } from '../../domain/library/search'
import type { ItemKind } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { refreshLibraryOverview } from '../../redux/library/libraryThunks'
import { useRequest } from '../hooks/useRequest'
import { useScrollToTopRef } from '../hooks/useScrollToTopRef'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'
import ListGap from '../kit/ListGap'
import { LIST_WINDOW_SIZE } from '../kit/listWindow'
import StateMessage from '../kit/StateMessage'
import StateNoResults from '../kit/StateNoResults'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import BannerEnglishOnly from '../languages/BannerEnglishOnly'
import BarItemFilters from './BarItemFilters'
import ButtonHiddenAuthors from './ButtonHiddenAuthors'
import CardListing from './CardListing'
import FooterListings from './FooterListings'
import { useListings } from './useListings'

type ChosenFilter = Omit<ItemFilter, 'kinds'>

type Props = {
  kind: ItemKind
  onSelect: (itemId: string) => void
  /** The kinds of all tabs, which a search covers. The array must keep its identity. */
  searchedKinds?: readonly ItemKind[]
}

export default function ListLibraryItems(props: Props): React.ReactElement {
  const { kind, onSelect, searchedKinds } = props
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const dispatch = useAppDispatch()
  const listRef = useScrollToTopRef<FlatList<Listing>>()
  const [chosenFilter, setChosenFilter] = useState<ChosenFilter>({ sort: 'rating' })
  const filter = useMemo(
    () => applyTab(chosenFilter, kind, searchedKinds),
    [chosenFilter, kind, searchedKinds],
  )
  const { listings, pages } = useListings(filter)
  const { isPending: isRefreshing, runRequest } = useRequest()

  useEffect(() => {
    listRef.current?.scrollToOffset({ animated: false, offset: 0 })
  }, [kind, listRef])

  function refreshList(): Promise<void> {
    pages.reloadPages()
    return dispatch(refreshLibraryOverview())
  }

  const emptyState =
    filter.tag || filter.noSupplies ? (
      <StateMessage
        icon={ListFilter}
        message={t('library.list.filteredMessage')}
        title={t('common.noResults.title')}>
        <ButtonAction
          label={t('library.list.clearFilter')}
          onPress={() => setChosenFilter({ ...filter, noSupplies: false, tag: undefined })}
          variant="tonal"
        />
      </StateMessage>
    ) : (
      <StateNoResults query={filter.query ?? ''} />
    )

  return (
    <FlatList
      ItemSeparatorComponent={ListGap}
      ListEmptyComponent={pages.isLoading || pages.errorMessage ? undefined : emptyState}
      ListFooterComponent={<FooterListings pages={pages} />}
      ListHeaderComponent={
        <Column>
          <BannerEnglishOnly content="library" />
          <BarItemFilters
            action={<ButtonHiddenAuthors onUnhide={pages.reloadPages} />}
            filter={filter}
            kind={kind}
            onChange={setChosenFilter}
          />
        </Column>
      }
      contentContainerStyle={contentStyle}
      data={listings}
      initialNumToRender={6}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={pages.errorMessage ? undefined : pages.loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={() => runRequest(refreshList)}
      ref={listRef}
      refreshing={isRefreshing}
      renderItem={({ item }) => (
        <CardListing listing={item} onSelect={onSelect} showsKind={filter.kinds.length > 1} />
      )}
      windowSize={LIST_WINDOW_SIZE}
    />
  )
}

/** Keeps the chips that the tab offers. A search covers all tabs, unless a chip narrows it. */
function applyTab(
  filter: ChosenFilter,
  kind: ItemKind,
  searchedKinds: readonly ItemKind[] = [kind],
): ItemFilter {
  const noSupplies = filter.noSupplies && kind === 'activity'
  const tag = TAGS_BY_KIND[kind].find((offeredTag) => offeredTag === filter.tag)
  const coversAllTabs = Boolean(filter.query?.trim()) && !noSupplies && !tag
  return { ...filter, kinds: coversAllTabs ? [...searchedKinds] : [kind], noSupplies, tag }
}
