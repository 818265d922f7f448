import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getParentDate } from '../../domain/sync/failedChange'
import type { FailureGroup } from '../../domain/sync/failures'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { useAppSelector } from '../../redux/hooks'
import { selectOwnerTimeZone } from '../../redux/packs/packSelectors'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import RowBulkChoices from './RowBulkChoices'

type Props = { failures: FailureGroup }

export default function HeaderFailureGroup(props: Props): React.ReactElement {
  const { failures } = props
  const { change, packId, parent } = failures[0]
  const { t } = useTranslation()
  const timeZone = useAppSelector((state) => selectOwnerTimeZone(state, packId))
  const date = parent && getParentDate(parent, timeZone)
  return (
    <Column gap={0} style={styles.header}>
      <AppText role="heading" variant="title">
        {parent?.title || t(`records.types.${change.recordType}_other`)}
      </AppText>
      {date && (
        <AppText color="textMuted" variant="detail">
          {formatStandaloneDate(date, 'full')}
        </AppText>
      )}
      {failures.length > 1 && <RowBulkChoices failures={failures} />}
    </Column>
  )
}

const styles = StyleSheet.create({ header: { paddingTop: 8 } })
