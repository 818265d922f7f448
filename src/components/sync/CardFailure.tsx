import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'

import { listUserText } from '../../domain/records/labels'
import { EMPTY_REPLICA, getVisibleTables } from '../../domain/sync/replica'
import { canRetryChange, listTextConflicts, type Resolution } from '../../domain/sync/resolution'
import { joinDetails } from '../../domain/text'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import type { Failure } from '../../redux/planning/planningSlice'
import { resolveFailure } from '../../redux/planning/planningThunks'
import { useCopyText } from '../hooks/useCopyText'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Column from '../kit/Column'
import Row from '../kit/Row'
import TextVersion from './TextVersion'

type Props = { failure: Failure }

export default function CardFailure(props: Props): React.ReactElement {
  const { failure } = props
  const { change, label, packId, reason } = failure
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const copyText = useCopyText()
  const replica = useAppSelector((state) => state.planning.replicas[packId])
  const tables = getVisibleTables(replica ?? EMPTY_REPLICA)
  const conflicts = listTextConflicts(tables, change)
  const typedText = listUserText(change.recordType, change.values).join('\n')
  const canRetry = replica !== undefined && canRetryChange(tables, change)
  const operationKey = change.operation === 'delete' ? 'delete' : 'edit'
  const choiceKey = conflicts.length > 0 ? 'conflict' : operationKey

  function chooseResolution(resolution: Resolution): void {
    dispatch(resolveFailure(failure, resolution))
  }

  return (
    <Card>
      <Column gap={2}>
        <AppText variant="itemTitle">
          {joinDetails(t(`sync.recordTypes.${change.recordType}`), label)}
        </AppText>
        <AppText color="textMuted" variant="detail">
          {t(`sync.reasons.${reason}`)}
        </AppText>
      </Column>
      {conflicts.map((conflict) => (
        <Row key={conflict.field}>
          <TextVersion label={t('sync.typedText')} text={conflict.typedText} tone="primary" />
          <TextVersion label={t('sync.currentText')} text={conflict.currentText} tone="neutral" />
        </Row>
      ))}
      {conflicts.length === 0 && typedText !== '' && (
        <Row>
          <TextVersion label={t('sync.typedText')} text={typedText} tone="primary" />
        </Row>
      )}
      {conflicts.length > 0 && (
        <ButtonAction
          isCompact
          label={t('sync.keepBoth')}
          onPress={() => chooseResolution('both')}
        />
      )}
      <Row flexWrap>
        {canRetry && (
          <ButtonAction
            flexGrow
            isCompact
            label={t(`sync.choices.${choiceKey}.typed`)}
            onPress={() => chooseResolution('typed')}
            variant="tonal"
          />
        )}
        {!canRetry && typedText !== '' && (
          <ButtonAction
            flexGrow
            icon={Copy}
            isCompact
            label={t('sync.copyText')}
            onPress={() => copyText(typedText)}
            variant="tonal"
          />
        )}
        <ButtonAction
          flexGrow
          isCompact
          label={t(`sync.choices.${choiceKey}.current`)}
          onPress={() => chooseResolution('current')}
          variant="tonal"
        />
      </Row>
    </Card>
  )
}
