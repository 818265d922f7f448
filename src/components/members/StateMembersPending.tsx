import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppDispatch } from '../../redux/hooks'
import { fetchMembers } from '../../redux/members/memberThunks'
import { useRequest } from '../hooks/useRequest'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'
import StateLoading from '../kit/StateLoading'

type Props = { packId: string }

/** Requests a member list that this phone has not stored yet, and shows its progress or error. */
export default function StateMembersPending(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { errorMessage, runRequest } = useRequest()

  function loadMembers(): void {
    runRequest(() => dispatch(fetchMembers(props.packId)))
  }

  const handleMount = useEffectEvent(loadMembers)
  useEffect(() => handleMount(), [])

  if (errorMessage === undefined) {
    return <StateLoading rowCount={3} />
  }
  return (
    <CardPrompt icon={CloudOff} message={errorMessage} title={t('members.loadFailed')}>
      <ButtonAction
        flexGrow
        isCompact
        label={t('common.tryAgain')}
        onPress={loadMembers}
        variant="tonal"
      />
    </CardPrompt>
  )
}
