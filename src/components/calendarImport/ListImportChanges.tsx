import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarSearch from 'lucide-react-native/icons/calendar-search'
import { useTranslation } from 'react-i18next'
import { SectionList } from 'react-native'

import { getChosenType } from '../../domain/calendarImport/buildImportChanges'
import type { Addition, ImportChoices, Update } from '../../domain/calendarImport/types'
import type { Event } from '../../generated/api'
import type { ImportPreview } from '../../redux/calendarImport/calendarImportThunks'
import ButtonLink from '../kit/ButtonLink'
import CardSegment from '../kit/CardSegment'
import { LIST_WINDOW_SIZE } from '../kit/listWindow'
import SectionTitle from '../kit/SectionTitle'
import StateMessage from '../kit/StateMessage'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import HeroImportReview from './HeroImportReview'
import RowAddedEvent from './RowAddedEvent'
import RowChangedEvent from './RowChangedEvent'
import RowStatusChange from './RowStatusChange'

type Props = {
  choices: ImportChoices
  onChange: (choices: ImportChoices) => void
  preview: ImportPreview
}

type Item = Addition | Event | Update
type ChangeSection = { key: (typeof SECTION_KEYS)[number]; data: readonly Item[] }

const SECTION_KEYS = ['canceled', 'restorable', 'added', 'changed', 'removed', 'excluded'] as const

export default function ListImportChanges(props: Props): React.ReactElement {
  const { choices, onChange, preview } = props
  const contentStyle = useScreenContentStyle()
  const { checkedIds, typesByTitle } = choices
  const { t } = useTranslation()
  const sections = SECTION_KEYS.map((key): ChangeSection => ({ key, data: preview.plan[key] }))
  const emptyState = preview.calendar.events.length > 0 ? 'upToDate' : 'noEvents'

  function setChecked(ids: string[], isChecked: boolean): void {
    const newIds = new Set(checkedIds)
    ids.forEach((id) => (isChecked ? newIds.add(id) : newIds.delete(id)))
    onChange({ ...choices, checkedIds: newIds })
  }

  function renderSectionTitle({ data, key }: ChangeSection): React.ReactElement {
    const ids = data.map(getItemId)
    const areAllChecked = ids.every((id) => checkedIds.has(id))
    const action = key !== 'changed' && ids.length > 1 && (
      <ButtonLink
        label={t(
          areAllChecked ? 'calendarImport.review.uncheckAll' : 'calendarImport.review.checkAll',
        )}
        onPress={() => setChecked(ids, !areAllChecked)}
      />
    )
    return (
      <SectionTitle
        action={action}
        title={t(`calendarImport.review.sections.${key}`)}
        variant="overline"
      />
    )
  }

  function renderRow(item: Item, { key }: ChangeSection): React.ReactElement {
    if ('changedFields' in item) {
      return <RowChangedEvent update={item} />
    }
    const checkProps = {
      isChecked: checkedIds.has(item.id),
      onCheck: (isChecked: boolean) => setChecked([item.id], isChecked),
    }
    return 'incoming' in item ? (
      <RowAddedEvent
        {...checkProps}
        event={item.incoming}
        onChangeType={(type) =>
          onChange({
            ...choices,
            typesByTitle: new Map(typesByTitle).set(item.incoming.title, type),
          })
        }
        type={getChosenType(item, choices)}
      />
    ) : (
      <RowStatusChange
        {...checkProps}
        event={item}
        kind={key === 'canceled' || key === 'restorable' ? key : 'removed'}
      />
    )
  }

  return (
    <SectionList<Item, ChangeSection>
      ListEmptyComponent={
        <StateMessage
          icon={emptyState === 'upToDate' ? CalendarCheck : CalendarSearch}
          message={t(`calendarImport.review.${emptyState}.message`)}
          title={t(`calendarImport.review.${emptyState}.title`)}
        />
      }
      ListHeaderComponent={
        <HeroImportReview
          denIds={choices.denIds}
          onChangeDens={(denIds) => onChange({ ...choices, denIds })}
          preview={preview}
        />
      }
      contentContainerStyle={contentStyle}
      keyExtractor={getItemId}
      renderItem={({ index, item, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item, section)}
        </CardSegment>
      )}
      renderSectionHeader={({ section }) => renderSectionTitle(section)}
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      windowSize={LIST_WINDOW_SIZE}
    />
  )
}

function getItemId(item: Item): string {
  return 'changedFields' in item ? item.event.id : item.id
}
