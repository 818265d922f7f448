import type { StaticScreenProps } from '@react-navigation/native'

import AdventureOverview from '../../components/progress/AdventureOverview'
import ScreenDenMissing from '../../components/progress/ScreenDenMissing'
import { useDenYear } from '../../components/progress/useDenYear'
import { RANKS } from '../../domain/dens/ranks'
import { findAdvancement } from '../../domain/progress/advancements'

type Props = StaticScreenProps<{ adventureId: string; denId: string }>

/** An adventure, as of the year in which the den has its rank. */
export default function AdventureDetail(props: Props): React.ReactElement {
  const { adventureId, denId } = props.route.params
  const adventure = findAdvancement(adventureId)
  const kindergartenYear = useDenYear({ denId })?.den.kindergartenYear
  const denYear = useDenYear({
    denId,
    year:
      adventure && kindergartenYear ? kindergartenYear + RANKS.indexOf(adventure.rank) : undefined,
  })
  return adventure && denYear?.rank === adventure.rank ? (
    <AdventureOverview adventure={adventure} denYear={denYear} />
  ) : (
    <ScreenDenMissing />
  )
}
