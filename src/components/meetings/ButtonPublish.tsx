import { useNavigation } from '@react-navigation/native'
import Send from 'lucide-react-native/icons/send'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { useAppSelector } from '../../redux/hooks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import ButtonAction from '../kit/ButtonAction'
import { useConfirm } from '../sheets/useConfirm'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalPublish from './ModalPublish'

type Props = { meeting: ResolvedMeeting }

export default function ButtonPublish(props: Props): React.ReactElement {
  const { meeting } = props
  const { t } = useTranslation()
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

  return (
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
