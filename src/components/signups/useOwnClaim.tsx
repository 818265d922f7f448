import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'

import type { ResolvedFamilySheet } from '../../domain/responses/sheets'
import { selectOverlappingSheet } from '../../redux/feeds/feedSelectors'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { claimSpot, releaseOwnClaim } from '../../redux/responses/claimThunks'
import { toastShown } from '../../redux/toast/toastSlice'
import { useAccountGate } from '../account/useAccountGate'
import { formatSheetTitle } from '../calendar/formatShift'
import { useClockFormat } from '../hooks/useClockFormat'
import { useReportError } from '../hooks/useReportError'
import { useRequest } from '../hooks/useRequest'
import { useConfirm } from '../sheets/useConfirm'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalContribution from './ModalContribution'

type OwnClaim = {
  isPending: boolean
  /** Takes a spot, or offers to change or release the one that the user holds. */
  toggleClaim: () => Promise<void>
}

export function useOwnClaim(sheet: ResolvedFamilySheet): OwnClaim {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const clock = useClockFormat()
  const confirm = useConfirm()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const { requireAdult } = useAccountGate()
  const { isPending, runRequest } = useRequest()
  const reportError = useReportError()

  async function confirmOverlap(): Promise<boolean | undefined> {
    const otherSheet = selectOverlappingSheet(store.getState(), sheet)
    return (
      !otherSheet ||
      confirm({
        confirmLabel: t('signups.overlap.confirm'),
        icon: CalendarClock,
        message: t('signups.overlap.message', { sheet: formatSheetTitle(otherSheet, clock) }),
        title: t('signups.overlap.title'),
      })
    )
  }

  // The result is a toast, because a sheet that fills up leaves the list that holds the button.
  async function sendClaim(): Promise<void> {
    try {
      await dispatch(claimSpot(sheet.id))
      dispatch(toastShown(t('responses.claim.confirmed')))
    } catch (error) {
      dispatch(toastShown(reportError(error)))
    }
  }

  function requestContribution(): Promise<unknown> {
    return showSheet<boolean>((close) => <ModalContribution onClose={close} sheet={sheet} />)
  }

  async function takeSpot(): Promise<void> {
    if (!(await confirmOverlap())) {
      return
    }
    if (!sheet.asksContribution) {
      await runRequest(sendClaim)
    } else if (await requestContribution()) {
      dispatch(toastShown(t('responses.claim.confirmed')))
    }
  }

  function confirmRelease(): void {
    confirm({
      cancelLabel: t('responses.claim.keep'),
      confirmLabel: t('responses.claim.release'),
      icon: HandHelping,
      message: t('responses.claim.releaseMessage', { item: formatSheetTitle(sheet, clock) }),
      onConfirm: () => dispatch(releaseOwnClaim(sheet.id)),
      title: t('responses.claim.releaseTitle'),
    })
  }

  async function toggleClaim(): Promise<void> {
    if (!(await requireAdult())) {
      return
    }
    if (!sheet.hasOwnClaim) {
      await takeSpot()
    } else if (sheet.asksContribution) {
      showActions(sheet.item, [
        { icon: Pencil, label: t('signups.contribution.change'), onPress: requestContribution },
        { icon: HandHelping, label: t('responses.claim.release'), onPress: confirmRelease },
      ])
    } else {
      confirmRelease()
    }
  }

  return { isPending, toggleClaim }
}
