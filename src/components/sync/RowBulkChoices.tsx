import { useTranslation } from 'react-i18next'

import type { FailureGroup } from '../../domain/sync/failures'
import { buildResolution } from '../../domain/sync/resolution'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectEditableTables } from '../../redux/planning/planningSelectors'
import { resolveFailures } from '../../redux/sync/resolveFailures'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'

type Props = { failures: FailureGroup }

/** Makes one choice for several failures of a pack. */
export default function RowBulkChoices(props: Props): React.ReactElement {
  const { failures } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const tables = useAppSelector((state) => selectEditableTables(state, failures[0].packId))
  // A repeated delete removes another leader's work, so each needs its own choice.
  const edits = failures.filter(({ change }) => change.operation !== 'delete')
  const canSave =
    tables !== null && edits.some((failure) => buildResolution(tables, failure, 'own'))
  return (
    <Row flexWrap justifyContent="space-between">
      {canSave && (
        <ButtonLink
          label={t('sync.bulk.own')}
          onPress={() => dispatch(resolveFailures(edits, 'own'))}
        />
      )}
      <ButtonLink
        color="danger"
        label={t('sync.bulk.current', { total: failures.length })}
        onPress={() => dispatch(resolveFailures(failures, 'current'))}
      />
    </Row>
  )
}
