import ArrowRight from 'lucide-react-native/icons/arrow-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { DatedDen } from '../../domain/dens/denDirectory'
import type { DenTransition } from '../../domain/packYear/denTransitions'
import { useAppTheme } from '../../global/theme/theme'
import { formatDen, formatShortDen, getRankTone } from '../dens/denDisplay'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import CardRows from '../kit/CardRows'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import Tag from '../kit/Tag'

type Props = { transitions: readonly DenTransition[] }

export default function CardDenTransitions(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const hasLargeText = useHasLargeText()

  function renderTag(den: DatedDen): React.ReactElement {
    return <Tag label={formatShortDen(den)} tone={getRankTone(den.rank)} />
  }

  function renderRow({ den, nextDen, scoutCount }: DenTransition): React.ReactElement {
    const isActive = nextDen.status === 'active'
    const ending = t(
      den.rank === 'arrow_of_light' ? 'packYear.next.crossedOver' : 'packYear.next.ended',
    )
    const scouts = t('packYear.next.scoutCount', { count: scoutCount })
    const label = t('packYear.next.transition', {
      den: formatDen(den),
      next: isActive ? formatDen(nextDen) : ending,
      scouts,
    })
    return (
      <Row
        accessible
        aria-label={label}
        flexWrap={hasLargeText}
        key={den.id}
        role="group"
        style={styles.row}>
        <Row style={hasLargeText ? styles.largeTextDen : styles.currentDen}>{renderTag(den)}</Row>
        <ArrowRight color={colors.textMuted} size={16} />
        <Row style={layoutStyles.grow}>
          {isActive ? (
            renderTag(nextDen)
          ) : (
            <AppText color="textMuted" style={layoutStyles.shrink} variant="detail">
              {ending}
            </AppText>
          )}
        </Row>
        {scoutCount > 0 && (
          <AppText color="textMuted" style={hasLargeText && styles.largeTextCount} variant="detail">
            {scouts}
          </AppText>
        )}
      </Row>
    )
  }

  return (
    <Card isRaised style={styles.card}>
      <CardRows>{props.transitions.map(renderRow)}</CardRows>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  currentDen: { width: '27%' },
  largeTextCount: { width: '100%' },
  largeTextDen: { width: '42%' },
  row: { paddingHorizontal: 14, paddingVertical: 10 },
})
