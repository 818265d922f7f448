import { groupByAdventure } from '../../domain/progress/completions'
import type { ScoutAdventure } from '../../domain/progress/scoutProgress'
import { formatScoutName } from '../../domain/scouts/names'
import AppText from '../kit/AppText'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { getAdventureIcon } from './progressDisplay'

type Props = { entries: readonly ScoutAdventure[] }

/** One row for each adventure, with its scouts and their count. */
export default function CardAdventureGroups(props: Props): React.ReactElement {
  return (
    <CardRows>
      {groupByAdventure(props.entries).map(({ adventure, entries }) => (
        <RowItem
          detail={entries.map(({ scout }) => formatScoutName(scout)).join(', ')}
          key={adventure.id}
          leading={<TileIcon icon={getAdventureIcon(adventure)} tone="purple" />}
          title={adventure.name}
          trailing={<AppText variant="itemTitle">{entries.length}</AppText>}
        />
      ))}
    </CardRows>
  )
}
