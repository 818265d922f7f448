import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Segments from '../../components/kit/Segments'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ListScoutbookEntries from '../../components/progress/ListScoutbookEntries'
import ScreenDenMissing from '../../components/progress/ScreenDenMissing'
import { type DenParams, useDenYear } from '../../components/progress/useDenYear'
import { listCompletions } from '../../domain/progress/completions'

const FILTERS = ['open', 'entered'] as const

type Props = StaticScreenProps<DenParams>

export default function ScoutbookEntries(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const denYear = useDenYear(props.route.params)
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open')
  if (!denYear) {
    return <ScreenDenMissing />
  }
  const options = FILTERS.map((value) => ({ label: t(`progress.scoutbook.${value}.label`), value }))
  return (
    <ScreenLayout
      segments={<Segments onChange={setFilter} options={options} value={filter} />}
      title={t('progress.scoutbook.title')}>
      <ListScoutbookEntries
        completions={listCompletions([...denYear.scouts, ...denYear.formerScouts])}
        filter={filter}
        key={filter}
      />
    </ScreenLayout>
  )
}
