import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatProgramYear } from '../../domain/dens/programYear'
import { listUnenteredCompletions } from '../../domain/progress/completions'
import type { DenYear } from '../../domain/progress/denYear'
import { joinDetails } from '../../domain/text'
import TileGrade from '../dens/TileGrade'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import { useAwardSummary } from '../progress/useAwardSummary'
import { useDenYear } from '../progress/useDenYear'

type Props = { denYear: DenYear }

/** Links to the den's previous rank while it has awards to hand out or Scoutbook entries to make. */
export default function SectionLastYear(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const params = { denId: props.denYear.den.id, year: props.denYear.year - 1 }
  const lastYear = useDenYear(params)
  const awardSummary = useAwardSummary(lastYear?.scouts ?? [])
  const unenteredCount = lastYear ? listUnenteredCompletions(lastYear).length : 0
  const openWork = joinDetails(
    awardSummary?.title,
    unenteredCount > 0 && t('progress.den.unentered', { count: unenteredCount }),
  )
  if (!lastYear?.rank || openWork === '') {
    return null
  }
  return (
    <Section title={t('progress.den.lastYear')}>
      <CardRows>
        <RowItem
          detail={openWork}
          leading={<TileGrade rank={lastYear.rank} />}
          onPress={() => navigation.dispatch(StackActions.push('DenDetail', params))}
          title={joinDetails(t(`dens.ranks.${lastYear.rank}`), formatProgramYear(params.year))}
        />
      </CardRows>
    </Section>
  )
}
