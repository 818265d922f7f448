import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import ButtonAction from '../../components/kit/ButtonAction'
import ListGap from '../../components/kit/ListGap'
import StateMessage from '../../components/kit/StateMessage'
import { useScreenContentStyle } from '../../components/kit/useScreenContentStyle'
import ScreenLayout from '../../components/layout/ScreenLayout'
import CardFailure from '../../components/sync/CardFailure'
import CardFailureSummary from '../../components/sync/CardFailureSummary'
import CardUnsentChanges from '../../components/sync/CardUnsentChanges'
import HeaderFailureGroup from '../../components/sync/HeaderFailureGroup'
import { type FailureRow, listFailureRows } from '../../domain/sync/failureRows'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { undoExpired } from '../../redux/planning/planningSlice'

export default function SyncFailures(): React.ReactElement {
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const failures = useAppSelector((state) => state.planning.failures)
  const rows = useMemo(() => listFailureRows(failures), [failures])

  // Leaving the screen confirms the last choice, which is sent only once it cannot be undone.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(undoExpired())),
    [dispatch, navigation],
  )

  return (
    <ScreenLayout title={t('sync.failuresTitle')}>
      <FlatList
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={
          <StateMessage
            icon={CircleCheck}
            message={t('sync.resolved.message')}
            title={t('sync.resolved.title')}
            tone="success">
            <ButtonAction label={t('common.done')} onPress={navigation.goBack} variant="tonal" />
          </StateMessage>
        }
        contentContainerStyle={contentStyle}
        data={rows}
        renderItem={renderRow}
      />
    </ScreenLayout>
  )
}

function renderRow({ item: { failures, kind } }: { item: FailureRow }): React.ReactElement {
  switch (kind) {
    case 'pack':
      return <CardFailureSummary failures={failures} />
    case 'summaries':
      return <CardUnsentChanges failures={failures} />
    case 'group':
      return <HeaderFailureGroup failures={failures} />
    case 'failure':
      return <CardFailure failure={failures[0]} />
  }
}
