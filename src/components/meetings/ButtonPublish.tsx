import { useNavigation } from '@react-navigation/native'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Send from 'lucide-react-native/icons/send'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { unpublishMeeting } from '../../redux/meetings/publishThunks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import { toastShown } from '../../redux/toast/toastSlice'
import ButtonAction from '../kit/ButtonAction'
import { useConfirm } from '../sheets/useConfirm'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalPublish from './ModalPublish'

type Props = { meeting: ResolvedMeeting }

export default function ButtonPublish(props: Props): React.ReactElement {
  const { meeting } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const showSheet = useShowSheet()
  const hasPack = useAppSelector((state) => selectActivePackId(state) !== null)

  async function offerPackCreation(): Promise<void> {
    const isAccepted = await confirm({
      cancelLabel: t('common.notNow'),
      confirmLabel: t('packs.create.title'),
      icon: Users,
      message: t('meetings.publish.needsPackMessage'),
      title: t('meetings.publish.needsPackTitle'),
    })
    if (isAccepted) {
      navigation.navigate('PackCreate')
    }
  }

  function showPreview(): void {
    showSheet((close) => <ModalPublish meeting={meeting} onClose={close} />)
  }

  function hidePlan(): void {
    dispatch(unpublishMeeting(meeting.id))
    dispatch(toastShown(t('meetings.publish.unpublished')))
  }

  return meeting.publishedAt ? (
    <ButtonAction
      flexGrow
      icon={EyeOff}
      isCompact
      label={t('meetings.publish.unpublish')}
      onPress={hidePlan}
      variant="tonal"
    />
  ) : (
    <ButtonAction
      flexGrow
      icon={Send}
      isCompact
      label={t('meetings.publish.publish')}
      onPress={hasPack ? showPreview : offerPackCreation}
      variant="tonal"
    />
  )
}
