import { formatScoutName } from '../../domain/scouts/names'
import { groupScoutsByDen, type RosterScout } from '../../domain/scouts/roster'
import { formatDen } from '../dens/denDisplay'
import ModalSearchList from '../forms/ModalSearchList'
import RowItem from '../kit/RowItem'
import { useShowSheet } from '../sheets/useShowSheet'

type PickScout = (title: string, scouts: readonly RosterScout[]) => Promise<RosterScout | undefined>

export function usePickScout(): PickScout {
  const showSheet = useShowSheet()
  return (title, scouts) =>
    showSheet<RosterScout>((close) => (
      <ModalSearchList
        getSearchText={(scout) => `${formatScoutName(scout)} ${formatDen(scout.den)}`}
        items={groupScoutsByDen(scouts).flatMap((group) => group.scouts)}
        onDismiss={() => close()}
        renderRow={(scout) => (
          <RowItem
            detail={formatDen(scout.den)}
            onPress={() => close(scout)}
            title={formatScoutName(scout)}
          />
        )}
        title={title}
      />
    ))
}
