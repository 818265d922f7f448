import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import type { RestoreEntry } from '../../domain/backup/planRestore'
import { groupBy, sortBy } from '../../domain/collections'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import Section from '../kit/Section'
import { formatEntryKind } from './formatEntryKind'

type Props = { additions: RestoreEntry[] }

export default function SectionAdditions(props: Props): React.ReactElement {
  const { additions } = props
  const { t } = useTranslation()
  const entriesByKind = useMemo(() => groupBy(additions, ({ kind }) => kind), [additions])
  const rows = [...entriesByKind].map(([kind, entries]) => ({ kind, count: entries.length }))
  return (
    <Section title={t('backup.preview.additions')} variant="overline">
      <Card>
        {sortBy(rows, ({ count }) => -count).map(({ count, kind }) => (
          <Row accessible justifyContent="space-between" key={kind}>
            <AppText style={layoutStyles.shrink}>{formatEntryKind(kind, count)}</AppText>
            <AppText color="success" variant="itemTitle">
              {t('backup.preview.addedCount', { count })}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  )
}
