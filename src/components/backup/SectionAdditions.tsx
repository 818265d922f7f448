import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import type { RestoreEntry } from '../../domain/backup/planRestore'
import { groupBy } from '../../domain/collections'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import Section from '../kit/Section'

const KINDS_IN_DISPLAY_ORDER: RestoreEntry['kind'][] = [
  'meeting',
  'block',
  'template',
  'scout',
  'awardItem',
  'event',
  'calendarSource',
  'signupSheet',
  'campout',
  'gearItem',
  'libraryItem',
  'profile',
  'preferences',
]

type Props = { additions: RestoreEntry[] }

export default function SectionAdditions(props: Props): React.ReactElement {
  const { additions } = props
  const { t } = useTranslation()
  const entriesByKind = useMemo(() => groupBy(additions, ({ kind }) => kind), [additions])
  const rows = KINDS_IN_DISPLAY_ORDER.map((kind) => ({
    kind,
    count: entriesByKind.get(kind)?.length ?? 0,
  })).filter(({ count }) => count > 0)
  return (
    <Section title={t('backup.preview.additions')} variant="overline">
      <Card>
        {rows.map(({ count, kind }) => (
          <Row accessible justifyContent="space-between" key={kind}>
            <AppText style={layoutStyles.shrink}>{t(`backup.kinds.${kind}`, { count })}</AppText>
            <AppText color="success" variant="itemTitle">
              {t('backup.preview.addedCount', { count })}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  )
}
