import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getReadinessProgress } from '../../domain/campouts/readiness'
import { selectGearProgress } from '../../redux/campouts/campoutSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import AppText from '../kit/AppText'
import BarProgress from '../kit/BarProgress'
import Column from '../kit/Column'

type Props = { eventId: string }

/** How much of a campout's gear is packed, and how much of its readiness list is checked. */
export default function BarsCampoutProgress(props: Props): React.ReactElement | null {
  const { eventId } = props
  const { t } = useTranslation()
  const campout = useAppSelector((state) => selectRecord(state, 'campout', eventId))
  const gear = useShallowSelector((state) => selectGearProgress(state, eventId))
  if (!campout) {
    return null
  }
  const readiness = getReadinessProgress(campout)
  return (
    <Column gap={5} style={styles.container}>
      <AppText color="textMuted" variant="label">
        {gear.totalCount > 0 ? t('campouts.gear.progress', gear) : t('campouts.gear.emptyTitle')}
      </AppText>
      <BarProgress fraction={gear.packedCount / Math.max(gear.totalCount, 1)} />
      <AppText color="textMuted" variant="label">
        {t('campouts.readiness.progress', readiness)}
      </AppText>
      <BarProgress color="primary" fraction={readiness.checkedCount / readiness.totalCount} />
    </Column>
  )
}

const styles = StyleSheet.create({ container: { paddingTop: 4 } })
