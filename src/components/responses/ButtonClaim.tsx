import Check from 'lucide-react-native/icons/check'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import { useTranslation } from 'react-i18next'

import type { FamilySheet } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { setOwnClaim } from '../../redux/responses/claimThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { toastShown } from '../../redux/toast/toastSlice'
import { useAccountGate } from '../account/useAccountGate'
import { useReportError } from '../hooks/useReportError'
import { useRequest } from '../hooks/useRequest'
import ButtonAction from '../kit/ButtonAction'
import { useConfirm } from '../sheets/useConfirm'

type Props = { sheet: FamilySheet }

/** Claims a spot, or releases the user's claim after a confirmation. */
export default function ButtonClaim(props: Props): React.ReactElement {
  const { hasOwnClaim, id, item } = props.sheet
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const { requireAdult } = useAccountGate()
  const { isPending, runRequest } = useRequest()
  const reportError = useReportError()
  const isOffline = useAppSelector(selectIsOffline)
  const labelKey = hasOwnClaim ? 'signedUp' : 'signUp'

  // The result is a toast, because a sheet that fills up leaves the list that holds this button.
  async function claimSpot(): Promise<void> {
    try {
      await dispatch(setOwnClaim(id, true))
      dispatch(toastShown(t('responses.claim.confirmed')))
    } catch (error) {
      dispatch(toastShown(reportError(error)))
    }
  }

  function confirmRelease(): Promise<unknown> {
    return confirm({
      cancelLabel: t('responses.claim.keep'),
      confirmLabel: t('responses.claim.release'),
      icon: HandHelping,
      message: t('responses.claim.releaseMessage', { item }),
      onConfirm: () => dispatch(setOwnClaim(id, false)),
      title: t('responses.claim.releaseTitle'),
    })
  }

  async function toggleClaim(): Promise<void> {
    if (await requireAdult()) {
      await (hasOwnClaim ? confirmRelease() : runRequest(claimSpot))
    }
  }

  return (
    <ButtonAction
      accessibilityLabel={t(`responses.claim.${labelKey}Label`, { item })}
      icon={hasOwnClaim ? Check : undefined}
      isCompact
      isDisabled={isOffline}
      isLoading={isPending}
      label={t(`responses.claim.${labelKey}`)}
      onPress={toggleClaim}
      variant={hasOwnClaim ? 'tonal' : 'primary'}
    />
  )
}
