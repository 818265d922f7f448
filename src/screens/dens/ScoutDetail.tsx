import type { StaticScreenProps } from '@react-navigation/native'
import Medal from 'lucide-react-native/icons/medal'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDen, getRankTone } from '../../components/dens/denDisplay'
import AppText from '../../components/kit/AppText'
import Card from '../../components/kit/Card'
import CardRows from '../../components/kit/CardRows'
import { layoutStyles } from '../../components/kit/layoutStyles'
import Row from '../../components/kit/Row'
import RowItem from '../../components/kit/RowItem'
import Section from '../../components/kit/Section'
import Tag from '../../components/kit/Tag'
import TileIcon from '../../components/kit/TileIcon'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import BarAdventures from '../../components/progress/BarAdventures'
import RowScoutAdventure from '../../components/progress/RowScoutAdventure'
import { type DenParams, useDenYear } from '../../components/progress/useDenYear'
import { usePickElective } from '../../components/progress/usePickElective'
import { useScheduleAwards } from '../../components/progress/useScheduleAwards'
import { useSetCreditWithAwards } from '../../components/progress/useSetCredit'
import { formatProgramYear } from '../../domain/dens/programYear'
import {
  type Advancement,
  getBadge,
  RANK_ADVENTURE_COUNT,
} from '../../domain/progress/advancements'
import { listTrackedAdventures } from '../../domain/progress/progressGrid'
import { hasCompleted, type ScoutAdventure } from '../../domain/progress/scoutProgress'
import { formatScoutName } from '../../domain/scouts/names'
import { joinDetails } from '../../domain/text'

type Props = StaticScreenProps<DenParams & { scoutId: string }>

/** One scout's adventures and requirements in one program year. */
export default function ScoutDetail(props: Props): React.ReactElement {
  const { params } = props.route
  const { t } = useTranslation()
  const denYear = useDenYear(params)
  const pickElective = usePickElective(denYear?.rank)
  const scheduleAwards = useScheduleAwards()
  const setCredit = useSetCreditWithAwards()
  const [expandedAdventure, setExpandedAdventure] = useState<Advancement>()
  const progress = denYear?.scouts
    .concat(denYear.formerScouts)
    .find(({ scout }) => scout.id === params.scoutId)
  if (!denYear || !progress) {
    return (
      <ScreenMissing
        message={t('progress.scout.missingMessage')}
        title={t('progress.scout.missingTitle')}
      />
    )
  }
  const { doneCount, rank, scout } = progress
  const trackedAdventures = listTrackedAdventures(denYear, [progress])
  const adventures = [...new Set(trackedAdventures.concat(expandedAdventure ?? []))]
  const entries = adventures.flatMap(({ id }) => progress.adventures.get(id) ?? [])
  const renderRow = (entry: ScoutAdventure): React.ReactElement => {
    const isExpanded = entry.adventure === expandedAdventure
    return (
      <RowScoutAdventure
        entry={entry}
        isExpanded={isExpanded}
        key={entry.adventure.id}
        onAddAward={() => scheduleAwards(denYear, [entry], { isConfirmed: true })}
        onSetCredit={setCredit}
        onToggle={() => setExpandedAdventure(isExpanded ? undefined : entry.adventure)}
        progress={progress}
      />
    )
  }
  const summaryCard = (
    <Card isRaised>
      <Row flexWrap justifyContent="space-between">
        <AppText style={layoutStyles.shrink} variant="title">
          {t('progress.adventureCount', { total: RANK_ADVENTURE_COUNT, value: doneCount })}
        </AppText>
        {hasCompleted(progress, getBadge(rank).id) && (
          <Tag icon={Medal} label={t('progress.scout.rankEarned')} tone="success" />
        )}
      </Row>
      <BarAdventures color={getRankTone(rank)} doneCount={doneCount} />
    </Card>
  )
  return (
    <ScreenLayout hasHero title={formatScoutName(scout)}>
      <ScreenScroll>
        <ScreenHero card={summaryCard}>
          <AppText align="center" color="onHeaderMuted" variant="detail">
            {joinDetails(
              formatDen(denYear.den),
              formatProgramYear(denYear.year),
              scout.archivedOn && t('scouts.archive.archived'),
            )}
          </AppText>
        </ScreenHero>
        <Section title={t('progress.scout.required')} variant="overline">
          <CardRows>
            {entries.filter(({ adventure }) => adventure.isRequired).map(renderRow)}
          </CardRows>
        </Section>
        <Section title={t('yearPlan.form.electives')} variant="overline">
          <CardRows>
            {entries.filter(({ adventure }) => !adventure.isRequired).map(renderRow)}
            <RowItem
              leading={<TileIcon icon={Plus} />}
              onPress={async () => setExpandedAdventure(await pickElective(adventures))}
              title={t('progress.scout.otherElective')}
              titleColor="primary"
              trailing={null}
            />
          </CardRows>
        </Section>
      </ScreenScroll>
    </ScreenLayout>
  )
}
