import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import AppText from '../kit/AppText'
import CardRows from '../kit/CardRows'
import RowCheckbox from '../kit/RowCheckbox'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import Tag from '../kit/Tag'
import { usePackingList } from './usePackingList'

const PREVIEW_ITEM_COUNT = 2
const MAX_INLINE_ITEM_COUNT = 4

type Props = { event: CalendarEvent }

/** Shows a short list whole, and the next unpacked items of a longer one. */
export default function SectionPackingList(props: Props): React.ReactElement | null {
  const { id: eventId, packingList } = props.event
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { packedItems, toggleItem } = usePackingList(props.event)
  // An item that is checked here keeps its row, so that a mistaken tap can be undone.
  const [toggledItems, setToggledItems] = useState<string[]>([])
  if (packingList.length === 0) {
    return null
  }
  const isTruncated = packingList.length > MAX_INLINE_ITEM_COUNT
  const nextItems = packingList.filter(
    (item) => !packedItems.includes(item) || toggledItems.includes(item),
  )
  const progress =
    packedItems.length === packingList.length ? (
      <Tag icon={Check} label={t('events.packing.allPacked')} tone="success" />
    ) : (
      <AppText color="primary" variant="control">
        {t('common.countOf', { total: packingList.length, value: packedItems.length })}
      </AppText>
    )

  function toggleRow(item: string): void {
    setToggledItems([...toggledItems, item])
    toggleItem(item)
  }

  function openList(): void {
    setToggledItems([])
    navigation.navigate('PackingList', { eventId })
  }

  return (
    <Section action={progress} title={t('events.packing.sectionTitle')}>
      <CardRows>
        {(isTruncated ? nextItems.slice(0, PREVIEW_ITEM_COUNT) : packingList).map((item) => (
          <RowCheckbox
            isChecked={packedItems.includes(item)}
            key={item}
            onChange={() => toggleRow(item)}
            title={item}
          />
        ))}
        {isTruncated && (
          <RowItem onPress={openList} title={t('events.packing.seeAll')} titleColor="primary" />
        )}
      </CardRows>
    </Section>
  )
}
