import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { FailureGroup } from '../../domain/sync/failures'
import { useAppSelector } from '../../redux/hooks'
import { selectMembership } from '../../redux/packs/packSelectors'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import RowBulkChoices from './RowBulkChoices'

type Props = { failures: FailureGroup }

/** Leads the failures of one pack, or of this phone's own records. */
export default function CardFailureSummary(props: Props): React.ReactElement {
  const { failures } = props
  const { t } = useTranslation()
  const number = useAppSelector((state) => selectMembership(state, failures[0].packId)?.pack.number)
  const count = failures.length
  const title = number
    ? t('sync.summary.pack', { count, number })
    : t('sync.summary.phone', { count })
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="itemTitle">
        {preventValueBreaks(title)}
      </AppText>
      <AppText color="textMuted" variant="detail">
        {t('sync.summary.message')}
      </AppText>
      {count > 1 && <RowBulkChoices failures={failures} />}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: 2 } })
