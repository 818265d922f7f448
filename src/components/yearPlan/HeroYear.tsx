import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Pencil from 'lucide-react-native/icons/pencil'
import Repeat from 'lucide-react-native/icons/repeat'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { RANK_ELECTIVE_COUNT } from '../../domain/progress/advancements'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { listPartAdventures } from '../../domain/yearPlan/adventureParts'
import { countElectives } from '../../domain/yearPlan/yearSettings'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { i18n } from '../../global/translations/i18n'
import type { YearDraft } from '../../redux/yearPlan/yearPlanThunks'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import TileIcon from '../kit/TileIcon'
import TouchArea from '../kit/TouchArea'
import HeroDetail from '../layout/HeroDetail'
import ScreenHero from '../layout/ScreenHero'
import { formatPattern } from './yearPlanDisplay'

type Props = { draft: YearDraft; onEdit: () => void }
type Summary = { detail: string; isComplete: boolean; title: string }

export default function HeroYear(props: Props): React.ReactElement {
  const { draft, onEdit } = props
  const { location, pattern, startTime } = draft.settings
  const { t } = useTranslation()
  const { formatTime } = useClockFormat()
  const { detail, isComplete, title } = summarizeYear(draft)
  const card = (
    <Card isRaised>
      <Row aria-live="polite" gap={12}>
        <TileIcon
          icon={isComplete ? BadgeCheck : TriangleAlert}
          tone={isComplete ? 'success' : 'warning'}
        />
        <Column flexGrow gap={1}>
          <AppText variant="itemTitle">{title}</AppText>
          <AppText color="textMuted" variant="detail">
            {detail}
          </AppText>
        </Column>
      </Row>
      {!isComplete && (
        <ButtonAction
          isCompact
          label={t('yearPlan.summary.edit')}
          onPress={onEdit}
          variant="tonal"
        />
      )}
    </Card>
  )
  return (
    <ScreenHero card={card}>
      <TouchArea
        accessibilityHint={t('yearPlan.summary.edit')}
        onPress={() => onEdit()}
        style={[layoutStyles.center, styles.settings]}>
        <HeroDetail
          icon={Repeat}
          text={joinDetails(formatPattern(pattern), formatTime(startTime), location.trim())}
          trailingIcon={Pencil}
        />
      </TouchArea>
    </ScreenHero>
  )
}

function summarizeYear({ context, schedule, settings }: YearDraft): Summary {
  const { plans, unscheduledParts } = schedule
  const electiveCount = countElectives(context, settings)
  if (unscheduledParts.length > 0) {
    const names = listPartAdventures(unscheduledParts).map(({ name }) => name)
    return {
      detail: i18n.t('yearPlan.summary.shortfallDetail', {
        date: formatDate(settings.finishDate, 'longMonthDay'),
        names: names.join(', '),
      }),
      isComplete: false,
      title: i18n.t('yearPlan.summary.shortfall', { count: unscheduledParts.length }),
    }
  }
  if (electiveCount < RANK_ELECTIVE_COUNT) {
    return {
      detail: i18n.t('yearPlan.form.electivesHint'),
      isComplete: false,
      title: i18n.t('yearPlan.summary.missingElectives', {
        count: RANK_ELECTIVE_COUNT - electiveCount,
      }),
    }
  }
  const lastDate = [plans.at(-1)?.slot.date ?? '', context.lastPlannedDate ?? ''].sort().at(-1)
  return {
    detail: i18n.t('yearPlan.summary.adventures', { count: electiveCount }),
    isComplete: true,
    title:
      plans.length > 0 && lastDate
        ? i18n.t('yearPlan.summary.finishedBy', { date: formatDate(lastDate, 'longMonthDay') })
        : i18n.t('yearPlan.summary.nothingLeft'),
  }
}

const styles = StyleSheet.create({ settings: { marginBottom: -8, minHeight: MIN_TOUCH_TARGET } })
