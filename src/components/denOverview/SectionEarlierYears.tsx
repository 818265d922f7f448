import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { listEarlierRanks } from '../../domain/dens/denYears'
import { formatProgramYear } from '../../domain/dens/programYear'
import { countUnenteredCompletions } from '../../domain/progress/completions'
import type { DenYear } from '../../domain/progress/denYear'
import { joinDetails } from '../../domain/text'
import TileGrade from '../dens/TileGrade'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import { useAwardSummary } from '../progress/useAwardSummary'
import { useDenYear } from '../progress/useDenYear'

type Props = { denYear: DenYear }

/** Links to the den's earlier ranks. Last year's row says what is still open. */
export default function SectionEarlierYears(props: Props): React.ReactElement | null {
  const { den, year } = props.denYear
  const { t } = useTranslation()
  const navigation = useNavigation()
  const lastYear = useDenYear({ denId: den.id, year: year - 1 })
  const awardSummary = useAwardSummary(lastYear?.scouts ?? [])
  const unenteredCount = lastYear ? countUnenteredCompletions(lastYear) : 0
  const earlierRanks = listEarlierRanks(den, year)
  if (earlierRanks.length === 0) {
    return null
  }
  const openWork = joinDetails(
    awardSummary?.title,
    unenteredCount > 0 && t('progress.den.unentered', { count: unenteredCount }),
  )

  function openYear(programYear: number): void {
    navigation.dispatch(StackActions.push('DenDetail', { denId: den.id, year: programYear }))
  }

  return (
    <Section title={t('progress.den.earlierYears')}>
      <CardRows>
        {earlierRanks.map((entry) => (
          <RowItem
            detail={joinDetails(formatProgramYear(entry.year), entry.year === year - 1 && openWork)}
            key={entry.rank}
            leading={<TileGrade rank={entry.rank} />}
            onPress={() => openYear(entry.year)}
            title={t(`dens.ranks.${entry.rank}`)}
          />
        ))}
      </CardRows>
    </Section>
  )
}
