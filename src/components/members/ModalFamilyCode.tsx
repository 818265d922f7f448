import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { INVITE_CODE_LENGTH } from '../../domain/limits'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { linkOwnHousehold } from '../../redux/memberships/packThunks'
import { joinLinkReceived, pendingFamilyCodeChanged } from '../../redux/packs/packsSlice'
import ModalRequestForm from '../account/ModalRequestForm'
import { useActionListener } from '../hooks/useActionListener'
import AppText from '../kit/AppText'
import type { CloseSheet } from '../sheets/useShowSheet'
import InputFamilyCode from './InputFamilyCode'

type Props = { onClose: CloseSheet<boolean>; packId: string }

/** Offers `pendingFamilyCode` once: linking and declining both clear it. */
export default function ModalFamilyCode(props: Props): React.ReactElement {
  const { onClose, packId } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const pendingCode = useAppSelector((state) => state.packs.pendingFamilyCode)
  const [code, setCode] = useState(pendingCode)
  // Another link opens a sheet or a screen of its own.
  useActionListener(joinLinkReceived, onClose)

  function closeSheet(isLinked?: boolean): void {
    dispatch(pendingFamilyCodeChanged(''))
    onClose(isLinked)
  }

  return (
    <ModalRequestForm
      canSubmit={code.length === INVITE_CODE_LENGTH}
      isDirty={code !== pendingCode}
      onClose={closeSheet}
      request={linkOwnHousehold(packId, code)}
      submitLabel={t('members.questions.link.confirmLabel')}
      title={t(pendingCode ? 'members.familyCode.question' : 'members.familyCode.enter')}>
      <AppText color="textMuted">{t('members.questions.link.message')}</AppText>
      <InputFamilyCode onChange={setCode} value={code} />
    </ModalRequestForm>
  )
}
