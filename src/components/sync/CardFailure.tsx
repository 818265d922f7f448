import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'

import { rebaseOffset } from '../../domain/calendar/offsetOrigins'
import { isDraftPublish } from '../../domain/records/changes'
import { listUserText, listVisibleFields } from '../../domain/records/labels'
import { getRecord } from '../../domain/records/tables'
import { listDifferingFields, pickValues, type Values } from '../../domain/records/values'
import type { Failure } from '../../domain/sync/failures'
import {
  buildResolution,
  listMissingPrerequisites,
  type Resolution,
} from '../../domain/sync/resolution'
import { joinDetails } from '../../domain/text'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectOwnerTimeZone } from '../../redux/packs/packSelectors'
import { selectEditableTables } from '../../redux/planning/planningSelectors'
import { resolveFailures } from '../../redux/sync/resolveFailures'
import { useCopyText } from '../hooks/useCopyText'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Column from '../kit/Column'
import Row from '../kit/Row'
import { useFormatField } from '../records/useFormatField'
import { describeCause } from './describeCause'
import TextVersion from './TextVersion'

type Props = { failure: Failure }

export default function CardFailure(props: Props): React.ReactElement {
  const { failure } = props
  const { change, label, packId, reason } = failure
  const { operation, recordId, recordType } = change
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const copyText = useCopyText()
  const editableTables = useAppSelector((state) => selectEditableTables(state, packId))
  const tables = editableTables ?? {}
  const timeZone = useAppSelector((state) => selectOwnerTimeZone(state, packId))
  const formatField = useFormatField(tables, timeZone)
  // Publishing clears the draft's details, so the user's version of them is the base.
  const values = isDraftPublish(change)
    ? pickValues(change.baseValues, ['title', 'date', 'startTime'])
    : (rebaseOffset(tables, change, timeZone).values ?? {})
  const record = getRecord(tables, recordType, recordId)
  const changedValues = pickValues(values, listDifferingFields(record ?? {}, values))
  const fields = listVisibleFields(recordType, changedValues)
  const userText = listUserText(recordType, values).join('\n')
  const ownText =
    operation === 'create' && !record ? userText : formatFields({ ...record, ...values })
  const choiceKey = getChoiceKey()

  function formatFields(version: Values): string {
    const lines = fields.map((field) =>
      t('sync.fieldValue', {
        field: t(`records.fields.${field}`),
        value: formatField(recordType, field, version),
      }),
    )
    return lines.join('\n')
  }

  function getChoiceKey(): 'conflict' | 'delete' | 'edit' | 'publish' | 'restore' {
    if (operation === 'delete') {
      return 'delete'
    }
    if (record && isDraftPublish(change)) {
      return 'publish'
    }
    if (listMissingPrerequisites(tables, failure).length > 0) {
      return 'restore'
    }
    return record && reason === 'field_conflict' ? 'conflict' : 'edit'
  }

  function canChoose(resolution: Resolution): boolean {
    return editableTables !== null && buildResolution(editableTables, failure, resolution) !== null
  }

  function chooseResolution(resolution: Resolution): void {
    dispatch(resolveFailures([failure], resolution))
  }

  return (
    <Card>
      <Column gap={2}>
        <AppText variant="itemTitle">
          {joinDetails(t(`records.types.${recordType}`, { count: 1 }), label)}
        </AppText>
        <AppText color="textMuted" variant="detail">
          {describeCause(failure)}
        </AppText>
      </Column>
      {ownText !== '' && (
        <Column gap={8}>
          <TextVersion label={t('sync.ownVersion')} text={ownText} tone="primary" />
          {record && (
            <TextVersion
              label={t('sync.currentVersion')}
              text={formatFields(record)}
              tone="neutral"
            />
          )}
        </Column>
      )}
      {canChoose('both') && (
        <ButtonAction
          isCompact
          label={t('sync.keepBoth')}
          onPress={() => chooseResolution('both')}
        />
      )}
      <Row flexWrap>
        {canChoose('own') ? (
          <ButtonAction
            flexGrow
            isCompact
            label={t(`sync.choices.${choiceKey}.own`)}
            onPress={() => chooseResolution('own')}
            variant="tonal"
          />
        ) : (
          userText !== '' && (
            <ButtonAction
              flexGrow
              icon={Copy}
              isCompact
              label={t('sync.copyText')}
              onPress={() => copyText(userText)}
              variant="tonal"
            />
          )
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
