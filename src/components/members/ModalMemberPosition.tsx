import isEqual from 'fast-deep-equal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MAX_MEMBER_TITLE_LENGTH } from '../../domain/limits'
import type { Member } from '../../generated/api'
import { selectPackDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { updateMemberPosition } from '../../redux/members/memberThunks'
import { sendAfterSync } from '../../redux/sync/sendAfterSync'
import ModalRequestForm from '../account/ModalRequestForm'
import InputDens from '../dens/InputDens'
import InputText from '../forms/InputText'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = { member: Member; onClose: CloseSheet<boolean>; packId: string }

/** Edits an adult's title and the dens that the adult leads. */
export default function ModalMemberPosition(props: Props): React.ReactElement {
  const { member, onClose, packId } = props
  const { t } = useTranslation()
  const directory = useAppSelector((state) => selectPackDenDirectory(state, packId))
  const [title, setTitle] = useState(member.title)
  const [ledDenIds, setLedDenIds] = useState(member.ledDenIds)
  const isDirty = title !== member.title || !isEqual(ledDenIds, member.ledDenIds)
  const request = updateMemberPosition({ packId, memberId: member.id }, { ledDenIds, title })
  return (
    <ModalRequestForm
      canSubmit={isDirty}
      isDirty={isDirty}
      onClose={onClose}
      request={sendAfterSync(packId, request)}
      submitLabel={t('common.save')}
      title={member.displayName}>
      <InputText
        autoCapitalize="words"
        label={t('members.position.title')}
        maxLength={MAX_MEMBER_TITLE_LENGTH}
        onChangeText={setTitle}
        placeholder={t('members.position.titlePlaceholder')}
        returnKeyType="done"
        value={title}
      />
      <InputDens
        directory={directory}
        emptyLabel={t('members.position.none')}
        hint={t('members.position.ledDensHint')}
        label={t('members.position.ledDens')}
        onChange={setLedDenIds}
        value={ledDenIds}
      />
    </ModalRequestForm>
  )
}
