import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useTranslation } from 'react-i18next'

import { membersResource } from '../../redux/members/membersSlice'
import { useQuery } from '../hooks/useQuery'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'
import StateLoading from '../kit/StateLoading'

type Props = { packId: string }

/** Requests a member list that this phone has not stored yet, and shows its progress or error. */
export default function StateMembersPending(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const { errorMessage, reload } = useQuery(props.packId, membersResource.fetch(props.packId))

  if (errorMessage === undefined) {
    return <StateLoading rowCount={3} />
  }
  return (
    <CardPrompt icon={CloudOff} message={errorMessage} title={t('members.loadFailed')}>
      <ButtonAction
        flexGrow
        isCompact
        label={t('common.tryAgain')}
        onPress={reload}
        variant="tonal"
      />
    </CardPrompt>
  )
}
