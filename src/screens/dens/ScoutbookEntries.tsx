import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useToday } from '../../components/hooks/useToday'
import Segments from '../../components/kit/Segments'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ButtonShareScoutbook from '../../components/progress/ButtonShareScoutbook'
import ListScoutbookEntries from '../../components/progress/ListScoutbookEntries'
import ScreenDenMissing from '../../components/progress/ScreenDenMissing'
import { type DenParams, useDenYear } from '../../components/progress/useDenYear'
import { useShallowSelector } from '../../redux/hooks'
import { selectRecentDenYears } from '../../redux/progress/progressSelectors'

const FILTERS = ['open', 'entered'] as const

/** Without parameters, the screen lists every den. */
type Props = StaticScreenProps<DenParams | undefined>

export default function ScoutbookEntries(props: Props): React.ReactElement {
  const { params } = props.route
  const { t } = useTranslation()
  const today = useToday()
  const denYear = useDenYear(params)
  const denYears = useShallowSelector((state) =>
    denYear ? [denYear] : selectRecentDenYears(state, today),
  )
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open')
  if (params && !denYear) {
    return <ScreenDenMissing />
  }
  const options = FILTERS.map((value) => ({ label: t(`progress.scoutbook.${value}.label`), value }))
  return (
    <ScreenLayout
      actions={filter === 'open' && <ButtonShareScoutbook denYears={denYears} />}
      segments={<Segments onChange={setFilter} options={options} value={filter} />}
      title={t('progress.scoutbook.title')}>
      <ListScoutbookEntries denYears={denYears} filter={filter} key={filter} />
    </ScreenLayout>
  )
}
