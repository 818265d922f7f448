import { useTranslation } from 'react-i18next'

import { listPlans } from '../../domain/adventures/adventurePlans'
import { sortBy } from '../../domain/collections'
import type { Rank } from '../../domain/dens/ranks'
import { type Advancement, listRankAdventures } from '../../domain/progress/advancements'
import ModalSearchList from '../forms/ModalSearchList'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useShowSheet } from '../sheets/useShowSheet'
import { getAdventureIcon } from './progressDisplay'

type PickElective = (excluded: readonly Advancement[]) => Promise<Advancement | undefined>

/** Returns a function that asks for one of the rank's electives. Those with plans come first. */
export function usePickElective(rank: Rank | undefined): PickElective {
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  return (excluded) => {
    const electives = (rank ? listRankAdventures(rank) : []).filter(
      (adventure) => !adventure.isRequired && !excluded.includes(adventure),
    )
    return showSheet<Advancement>((close) => (
      <ModalSearchList
        getSearchText={({ name }) => name}
        items={sortBy(electives, ({ id }) => Number(listPlans(id).length === 0))}
        onDismiss={() => close()}
        renderRow={(elective) => (
          <RowItem
            detail={t('progress.electives.planCount', { count: listPlans(elective.id).length })}
            leading={<TileIcon icon={getAdventureIcon(elective)} />}
            onPress={() => close(elective)}
            title={elective.name}
          />
        )}
        title={t('progress.electives.pick')}
      />
    ))
  }
}
