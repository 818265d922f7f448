import { useTranslation } from 'react-i18next'

import { groupBy } from '../../domain/collections'
import { type FailureParent, getParentDate } from '../../domain/sync/failedChange'
import type { Failure, FailureGroup } from '../../domain/sync/failures'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectOwnerTimeZone } from '../../redux/packs/packSelectors'
import { resolveFailures } from '../../redux/sync/resolveFailures'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Column from '../kit/Column'
import TextVersion from './TextVersion'

type Props = { failures: FailureGroup }

/** Lists by event the failures of one pack of which only a `summary` remains. */
export default function CardUnsentChanges(props: Props): React.ReactElement {
  const { failures } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const timeZone = useAppSelector((state) => selectOwnerTimeZone(state, failures[0].packId))

  function formatParent(parent: FailureParent | undefined): string {
    const date = parent && getParentDate(parent, timeZone)
    return date ? joinDetails(parent.title, formatDate(date)) : t('sync.unsent.noEvent')
  }

  function listLines({ change, summary }: Failure): string[] {
    const { actions = [], fields = [] } = summary ?? {}
    const type = t(`records.types.${change.recordType}`, { count: 1 })
    return [
      ...actions.map((action) => t(`sync.unsent.actions.${action}`, { type })),
      ...fields.map((name) => t('sync.unsent.field', { field: t(`records.fields.${name}`), type })),
    ]
  }

  function formatFailures(eventFailures: readonly Failure[]): string {
    return [...groupBy(eventFailures.flatMap(listLines), (line) => line)]
      .map(([line, { length }]) => (length > 1 ? `${line} (${length})` : line))
      .join('\n')
  }

  return (
    <Card>
      <Column gap={2}>
        <AppText role="heading" variant="itemTitle">
          {t('sync.unsent.title')}
        </AppText>
        <AppText color="textMuted" variant="detail">
          {t('sync.unsent.message')}
        </AppText>
      </Column>
      <Column gap={8}>
        {[...groupBy(failures, ({ parent }) => parent?.id ?? '')].map(([id, eventFailures]) => (
          <TextVersion
            key={id}
            label={formatParent(eventFailures[0]?.parent)}
            text={formatFailures(eventFailures)}
            tone="primary"
          />
        ))}
      </Column>
      <ButtonAction
        isCompact
        label={t('sync.choices.edit.current')}
        onPress={() => dispatch(resolveFailures(failures, 'current'))}
        variant="tonal"
      />
    </Card>
  )
}
