import Crown from 'lucide-react-native/icons/crown'
import { useTranslation } from 'react-i18next'

import type { Pack } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembers } from '../../redux/members/memberSelectors'
import ButtonAction from '../kit/ButtonAction'
import ModalDeletePack from '../packs/ModalDeletePack'
import ModalPrompt from '../sheets/ModalPrompt'
import { type CloseSheet, useShowSheet } from '../sheets/useShowSheet'
import { useChooseMember } from './useChooseMember'
import { useMemberRequests } from './useMemberRequests'

type Props = { onClose: CloseSheet<boolean>; pack: Pack }

/** Closes with true once the pack has another leader or has been deleted. */
export default function ModalLastLeader(props: Props): React.ReactElement {
  const { onClose, pack } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const chooseMember = useChooseMember(pack.id)
  const { confirmRole } = useMemberRequests(pack.id)
  const members = useAppSelector((state) => selectActiveMembers(state, pack.id))
  const candidates = members.filter(({ role }) => role !== 'leader')
  const hasCandidates = candidates.length > 0

  async function chooseSuccessor(): Promise<void> {
    const successor = await chooseMember(t('members.lastLeader.choose'), candidates)
    if (successor && (await confirmRole(successor, 'leader'))) {
      onClose(true)
    }
  }

  async function confirmDeletion(): Promise<void> {
    if (
      await showSheet<boolean>((close) => <ModalDeletePack onClose={close} pack={pack} />, {
        isPackIndependent: true,
      })
    ) {
      onClose(true)
    }
  }

  return (
    <ModalPrompt
      footer={
        <>
          {hasCandidates && (
            <ButtonAction label={t('members.lastLeader.choose')} onPress={chooseSuccessor} />
          )}
          <ButtonAction
            label={t('packs.delete.open')}
            onPress={confirmDeletion}
            variant="neutral"
          />
          <ButtonAction label={t('common.cancel')} onPress={onClose} variant="plain" />
        </>
      }
      icon={Crown}
      message={t(hasCandidates ? 'members.lastLeader.message' : 'members.lastLeader.aloneMessage')}
      onDismiss={onClose}
      title={t('members.lastLeader.title', { number: pack.number })}
    />
  )
}
