import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { sortBy } from '../../domain/collections'
import { formatScoutName, getNameKey } from '../../domain/scouts/names'
import { type DenGroup, groupScoutsByDen, type RosterScout } from '../../domain/scouts/roster'
import { joinDetails } from '../../domain/text'
import { formatDen } from '../dens/denDisplay'
import ButtonLink from '../kit/ButtonLink'
import ListGrouped from '../kit/ListGrouped'
import PullToRefresh from '../kit/PullToRefresh'
import RowCheckbox from '../kit/RowCheckbox'
import RowScout from './RowScout'
import type { ScoutSelection } from './useScoutSelection'

type Props = {
  emptyState: React.ReactElement
  footer?: React.ReactElement
  header?: React.ReactElement
  /** Adds a Select link to each den while there is no `selection`. */
  onStartSelection?: () => void
  scouts: readonly RosterScout[]
  /** Turns the rows into checkboxes. Without it, a row opens its scout for editing. */
  selection?: ScoutSelection
}

export default function ListScouts(props: Props): React.ReactElement {
  const { emptyState, footer, header, onStartSelection, scouts, selection } = props
  const { t } = useTranslation()
  const denGroups = useMemo(
    () => groupScoutsByDen(scouts.filter(({ archivedOn }) => archivedOn === null)),
    [scouts],
  )
  const archivedScouts = sortBy(
    scouts.filter(({ archivedOn }) => archivedOn !== null),
    getNameKey,
  )

  function renderDenAction(group: DenGroup): React.ReactNode {
    if (!selection) {
      return (
        onStartSelection && <ButtonLink label={t('scouts.select')} onPress={onStartSelection} />
      )
    }
    const isDenSelected = group.scouts.every(({ id }) => selection.selectedIds.has(id))
    const label = t(isDenSelected ? 'common.clearSelection' : 'scouts.selectAll')
    return (
      <ButtonLink
        accessibilityLabel={`${label}, ${formatDen(group.den)}`}
        label={label}
        onPress={() => selection.setSelected(group.scouts, !isDenSelected)}
      />
    )
  }

  return (
    <ListGrouped
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      ListHeaderComponent={header}
      groups={[
        ...denGroups.map((group) => ({
          action: renderDenAction(group),
          data: group.scouts,
          key: `den ${group.den?.id}`,
          title: joinDetails(formatDen(group.den), String(group.scouts.length)),
        })),
        {
          data: archivedScouts,
          key: 'archived',
          title: joinDetails(t('scouts.archive.archived'), String(archivedScouts.length)),
        },
      ]}
      keyExtractor={({ id }) => id}
      refreshControl={<PullToRefresh />}
      renderRow={(scout) =>
        selection ? (
          <RowCheckbox
            isChecked={selection.selectedIds.has(scout.id)}
            onChange={(isChecked) => selection.setSelected([scout], isChecked)}
            title={formatScoutName(scout)}
          />
        ) : (
          <RowScout scout={scout} />
        )
      }
    />
  )
}
