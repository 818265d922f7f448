import { useNavigation } from '@react-navigation/native'
import Award from 'lucide-react-native/icons/award'
import BookCheck from 'lucide-react-native/icons/book-check'
import Grid3x3 from 'lucide-react-native/icons/grid-3x3'
import History from 'lucide-react-native/icons/history'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'

import { listDenCompletions, listUnenteredCompletions } from '../../domain/progress/completions'
import type { DenYear } from '../../domain/progress/denYear'
import { listDenOpenWork } from '../../domain/progress/makeUps'
import { needsWrapUp } from '../../domain/progress/wrapUp'
import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectProgressSource } from '../../redux/progress/progressSelectors'
import { useToday } from '../hooks/useToday'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { formatScouts } from './progressDisplay'
import RowWrapUp from './RowWrapUp'
import { useAwardSummary } from './useAwardSummary'

type Props = { denYear: DenYear }

/** The den page's links, each with what is waiting behind it. */
export default function CardDenTasks(props: Props): React.ReactElement {
  const { denYear } = props
  const { den, meetings, scouts, year } = denYear
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const source = useAppSelector(selectProgressSource)
  const awardSummary = useAwardSummary(scouts)
  const params = { denId: den.id, year }
  const hasScouts = scouts.length > 0
  const openMeeting = meetings.filter((meeting) => needsWrapUp(source, meeting, today)).at(-1)
  const completions = listDenCompletions(denYear)
  const unenteredCount = listUnenteredCompletions(denYear).length

  function formatOpenWork(): string {
    const { atHome, makeUps } = listDenOpenWork(denYear)
    const names = formatScouts(makeUps.map(({ scout }) => scout))
    const openWork = joinDetails(
      makeUps.length > 0 && t('progress.makeUps.missed', { count: makeUps.length, names }),
      atHome.length > 0 && t('progress.makeUps.atHomeCount', { count: atHome.length }),
    )
    return openWork || t('progress.makeUps.none')
  }

  return (
    <CardRows>
      {openMeeting && <RowWrapUp meeting={openMeeting} />}
      {hasScouts && (
        <RowItem
          detail={formatOpenWork()}
          leading={<TileIcon icon={History} tone="orange" />}
          onPress={() => navigation.navigate('DenMakeUps', params)}
          title={t('progress.makeUps.title')}
        />
      )}
      {awardSummary && (
        <RowItem
          {...awardSummary}
          leading={<TileIcon icon={Award} tone="purple" />}
          onPress={() => navigation.navigate('DenAwards', params)}
        />
      )}
      {hasScouts ? (
        <RowItem
          leading={<TileIcon icon={Grid3x3} tone="teal" />}
          onPress={() => navigation.navigate('DenProgress', params)}
          title={t('progress.grid.open')}
        />
      ) : (
        <RowItem
          detail={t(den.rank ? 'progress.den.addScoutsDetail' : 'progress.den.noRank')}
          leading={<TileIcon icon={UserPlus} tone="orange" />}
          onPress={() => navigation.navigate('Scouts', { denId: den.id })}
          title={t('progress.den.addScouts')}
        />
      )}
      {completions.length > 0 && (
        <RowItem
          detail={t('progress.scoutbook.waiting', { count: unenteredCount })}
          leading={<TileIcon icon={BookCheck} />}
          onPress={() => navigation.navigate('ScoutbookEntries', params)}
          title={t('progress.scoutbook.title')}
        />
      )}
    </CardRows>
  )
}
