import { useTranslation } from 'react-i18next'

import type { PendingAdmission } from '../../generated/api'
import { selectChatOverview } from '../../redux/chat/chatSelectors'
import { admitHouseholds } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { toastShown } from '../../redux/toast/toastSlice'
import { useRequest } from '../hooks/useRequest'

type Admissions = {
  admissions: PendingAdmission[]
  errorMessage: string | undefined
  isPending: boolean
  submitAdmissions: (admissions: PendingAdmission[]) => void
}

/** The active pack's households that wait for a den's channel, one entry for each den. */
export function useAdmissions(): Admissions {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const packId = useAppSelector(selectPackProfile).id
  const admissions = useAppSelector(selectChatOverview).pendingAdmissions
  const { errorMessage, isPending, runRequest } = useRequest()

  function submitAdmissions(selection: PendingAdmission[]): void {
    runRequest(async () => {
      await dispatch(admitHouseholds(packId, selection))
      dispatch(toastShown(t('chat.admissions.admitted', { count: countHouseholds(selection) })))
    })
  }

  return { admissions, errorMessage, isPending, submitAdmissions }
}

export function countHouseholds(admissions: readonly PendingAdmission[]): number {
  return new Set(admissions.map(({ householdId }) => householdId)).size
}
