import { useTranslation } from 'react-i18next'

import { sortBy } from '../../domain/collections'
import { normalizeText } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectRecords } from '../../redux/planning/planningSelectors'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowSavedSource from './RowSavedSource'

type Props = { onLoadLink: (url: string) => void; onPickFile: () => void }

export default function SectionSavedSources(props: Props): React.ReactElement | null {
  const { onLoadLink, onPickFile } = props
  const { t } = useTranslation()
  const sources = useAppSelector((state) => selectRecords(state, 'calendarSource'))
  if (sources.length === 0) {
    return null
  }
  return (
    <Section title={t('calendarImport.sources.title')}>
      <CardRows>
        {sortBy(sources, ({ name }) => normalizeText(name)).map((source) => (
          <RowSavedSource
            key={source.id}
            onRefresh={source.url ? () => onLoadLink(source.url) : onPickFile}
            source={source}
          />
        ))}
      </CardRows>
    </Section>
  )
}
