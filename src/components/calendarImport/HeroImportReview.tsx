import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { truncateText } from '../../domain/calendarImport/comparableEvents'
import { groupBy } from '../../domain/collections'
import { MAX_NAME_LENGTH } from '../../domain/limits'
import { joinDetails } from '../../domain/text'
import type { ImportPreview } from '../../redux/calendarImport/calendarImportThunks'
import { useAppSelector } from '../../redux/hooks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import InputDens from '../dens/InputDens'
import AppText from '../kit/AppText'
import BannerNotice from '../kit/BannerNotice'
import CardStats from '../kit/CardStats'
import Column from '../kit/Column'
import ScreenHero from '../layout/ScreenHero'

type Props = { denIds: string[]; onChangeDens: (denIds: string[]) => void; preview: ImportPreview }

const STAT_COLORS = [
  ['added', 'success'],
  ['changed', 'warning'],
  ['removed', 'danger'],
] as const

export default function HeroImportReview(props: Props): React.ReactElement {
  const { denIds, onChangeDens, preview } = props
  const { calendar, plan } = preview
  const { t } = useTranslation()
  const isInPack = useAppSelector(selectActivePackId) !== null
  const unchangedCount = plan.unchanged.length
  const counts = {
    added: plan.added.length,
    changed: plan.changed.length,
    removed: plan.removed.length + plan.canceled.length,
  }
  const stats = STAT_COLORS.map(([kind, color]) => ({
    color,
    label: t(`calendarImport.review.counts.${kind}`, { count: counts[kind] }),
    value: String(counts[kind]),
  }))
  return (
    <Column gap={12}>
      <ScreenHero
        card={<CardStats stats={stats} />}
        offlineMessage={isInPack ? t('calendarImport.review.offline') : undefined}>
        <AppText align="center" color="onHeaderMuted" variant="detail">
          {joinDetails(
            plan.source.name,
            unchangedCount > 0 && t('calendarImport.review.unchanged', { count: unchangedCount }),
          )}
        </AppText>
      </ScreenHero>
      {[...groupBy(calendar.warnings, ({ kind }) => kind)].map(([kind, warnings]) => (
        <BannerNotice
          icon={TriangleAlert}
          key={kind}
          message={t(`calendarImport.warnings.${kind}`, {
            count: warnings.length,
            subject:
              truncateText(warnings[0]?.subject ?? '', MAX_NAME_LENGTH) ||
              t('calendarImport.defaultTitle'),
          })}
        />
      ))}
      {isInPack && plan.added.length + plan.excluded.length + plan.changed.length > 0 && (
        <BannerNotice
          icon={Users}
          message={t('calendarImport.review.familyNotice')}
          tone="primary"
        />
      )}
      {plan.isNewSource && calendar.events.length > 0 && (
        <InputDens label={t('calendarImport.review.dens')} onChange={onChangeDens} value={denIds} />
      )}
    </Column>
  )
}
