import BookCheck from 'lucide-react-native/icons/book-check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  type AdventureGroup,
  groupByAdventure,
  listDenCompletions,
  listUnenteredCompletions,
} from '../../domain/progress/completions'
import type { DenYear } from '../../domain/progress/denYear'
import type { ScoutAdventure } from '../../domain/progress/scoutProgress'
import { formatScoutName } from '../../domain/scouts/names'
import { useAppDispatch } from '../../redux/hooks'
import { setEnteredInScoutbook } from '../../redux/progress/progressThunks'
import { formatDen } from '../dens/denDisplay'
import { useToday } from '../hooks/useToday'
import BannerNotice from '../kit/BannerNotice'
import ButtonLink from '../kit/ButtonLink'
import ListGrouped from '../kit/ListGrouped'
import RowCheckbox from '../kit/RowCheckbox'
import SectionTitle from '../kit/SectionTitle'
import StateMessage from '../kit/StateMessage'
import Tag from '../kit/Tag'
import { formatScoutStatus } from './progressDisplay'
import { formatDenYear } from './scoutbookText'

type Props = { denYears: readonly DenYear[]; filter: 'entered' | 'open' }

export default function ListScoutbookEntries(props: Props): React.ReactElement {
  const { denYears, filter } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const today = useToday()
  // A row that is toggled here stays listed, so that a wrong tap can be reverted.
  const [toggledKeys, setToggledKeys] = useState<ReadonlySet<string>>(new Set())
  const groups = denYears.flatMap((denYear) =>
    groupByAdventure(listDenCompletions(denYear).filter(isListed)).map((group, index) => ({
      action: renderGroupAction(group, denYear),
      data: group.entries,
      header: index === 0 && renderDenHeading(denYear),
      key: `${denYear.den.id} ${group.adventure.id}`,
      title: group.adventure.name,
    })),
  )

  function isListed(entry: ScoutAdventure): boolean {
    return entry.isEntered === (filter === 'entered') || toggledKeys.has(getEntryKey(entry))
  }

  function setEntered(entries: readonly ScoutAdventure[], isEntered: boolean): void {
    setToggledKeys(new Set([...toggledKeys, ...entries.map(getEntryKey)]))
    dispatch(setEnteredInScoutbook(entries, isEntered))
  }

  function renderDenHeading(denYear: DenYear): React.ReactElement {
    const count = listUnenteredCompletions(denYear).length
    const tag = filter === 'open' && (
      <Tag
        label={t('progress.scoutbook.waiting', { count })}
        tone={count > 0 ? 'primary' : 'success'}
      />
    )
    return (
      <View style={styles.denHeading}>
        <SectionTitle action={tag} title={formatDenYear(denYear, today)} />
      </View>
    )
  }

  function renderGroupAction(
    { adventure, entries }: AdventureGroup,
    { den }: DenYear,
  ): React.ReactElement {
    const areEntered = entries.every(({ isEntered }) => isEntered)
    const label = t(areEntered ? 'common.clearSelection' : 'progress.scoutbook.markAll')
    return (
      <ButtonLink
        accessibilityLabel={`${label}, ${formatDen(den)}, ${adventure.name}`}
        label={label}
        onPress={() => setEntered(entries, !areEntered)}
      />
    )
  }

  return (
    <ListGrouped
      ListEmptyComponent={
        <StateMessage
          icon={BookCheck}
          message={t(`progress.scoutbook.${filter}.emptyMessage`)}
          title={t(`progress.scoutbook.${filter}.emptyTitle`)}
        />
      }
      ListHeaderComponent={
        filter === 'open' && groups.length > 0 ? (
          <BannerNotice icon={BookCheck} message={t('progress.scoutbook.help')} tone="primary" />
        ) : undefined
      }
      groups={groups}
      keyExtractor={getEntryKey}
      renderRow={(entry) => (
        <RowCheckbox
          detail={formatScoutStatus(entry)}
          isChecked={entry.isEntered}
          onChange={(isEntered) => setEntered([entry], isEntered)}
          title={formatScoutName(entry.scout)}
        />
      )}
    />
  )
}

function getEntryKey({ adventure, scout }: ScoutAdventure): string {
  return `${adventure.id} ${scout.id}`
}

const styles = StyleSheet.create({ denHeading: { marginBottom: -10, marginTop: 10 } })
