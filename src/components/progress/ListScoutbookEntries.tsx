import BookCheck from 'lucide-react-native/icons/book-check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type AdventureGroup, groupByAdventure } from '../../domain/progress/completions'
import type { ScoutAdventure } from '../../domain/progress/scoutProgress'
import { formatScoutName } from '../../domain/scouts/names'
import { useAppDispatch } from '../../redux/hooks'
import { setEnteredInScoutbook } from '../../redux/progress/progressThunks'
import BannerNotice from '../kit/BannerNotice'
import ButtonLink from '../kit/ButtonLink'
import ListGrouped from '../kit/ListGrouped'
import RowCheckbox from '../kit/RowCheckbox'
import StateMessage from '../kit/StateMessage'
import { formatScoutStatus } from './progressDisplay'

type Props = { completions: readonly ScoutAdventure[]; filter: 'entered' | 'open' }

export default function ListScoutbookEntries(props: Props): React.ReactElement {
  const { completions, filter } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  // A row that is toggled here stays listed, so that a wrong tap can be reverted.
  const [toggledKeys, setToggledKeys] = useState<ReadonlySet<string>>(new Set())
  const listedEntries = completions.filter(
    (entry) => entry.isEntered === (filter === 'entered') || toggledKeys.has(getEntryKey(entry)),
  )

  function setEntered(entries: readonly ScoutAdventure[], isEntered: boolean): void {
    setToggledKeys(new Set([...toggledKeys, ...entries.map(getEntryKey)]))
    dispatch(setEnteredInScoutbook(entries, isEntered))
  }

  function renderGroupAction({ adventure, entries }: AdventureGroup): React.ReactElement {
    const areEntered = entries.every(({ isEntered }) => isEntered)
    const label = t(areEntered ? 'common.clearSelection' : 'progress.scoutbook.markAll')
    return (
      <ButtonLink
        accessibilityLabel={`${label}, ${adventure.name}`}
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
        filter === 'open' && listedEntries.length > 0 ? (
          <BannerNotice icon={BookCheck} message={t('progress.scoutbook.help')} tone="primary" />
        ) : undefined
      }
      groups={groupByAdventure(listedEntries).map((group) => ({
        action: renderGroupAction(group),
        data: group.entries,
        key: group.adventure.id,
        title: group.adventure.name,
      }))}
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
