import Link from 'lucide-react-native/icons/link'
import Link2Off from 'lucide-react-native/icons/link-2-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { useTranslation } from 'react-i18next'

import type { HouseholdKey } from '../../api/households'
import type { UnregisteredHousehold } from '../../domain/members/households'
import type { Member } from '../../generated/api'
import {
  deleteUnregisteredHousehold,
  linkUnregisteredHousehold,
  replaceHouseholdPage,
  revokeHouseholdPage,
} from '../../redux/households/householdThunks'
import type { AppThunk } from '../../redux/types'
import { useConfirmRequest } from '../account/useConfirmRequest'

const ACTION_ICONS = { link: Link, remove: UserMinus, replacePage: RefreshCw, revokePage: Link2Off }

type Confirmation = Promise<boolean | undefined>

/** Each function asks its question, sends its request, and resolves to true if that succeeded. */
type HouseholdRequests = {
  confirmLink: (household: UnregisteredHousehold, member: Member) => Confirmation
  confirmPageReplacement: (household: UnregisteredHousehold) => Confirmation
  confirmPageRevocation: (household: UnregisteredHousehold) => Confirmation
  confirmRemoval: (household: UnregisteredHousehold) => Confirmation
}

export function useHouseholdRequests(packId: string): HouseholdRequests {
  const { t } = useTranslation()
  const confirmRequest = useConfirmRequest()

  function confirmAction(
    action: keyof typeof ACTION_ICONS,
    createRequest: (key: HouseholdKey) => AppThunk<Promise<void>>,
    { id, profile }: UnregisteredHousehold,
    member?: Member,
  ): Confirmation {
    const names = { familyName: profile.name, name: member?.displayName }
    return confirmRequest(createRequest({ householdId: id, packId }), {
      ...t(`households.questions.${action}`, { ...names, returnObjects: true }),
      icon: ACTION_ICONS[action],
      isDestructive: action !== 'link',
    })
  }

  return {
    confirmLink: (household, member) =>
      confirmAction('link', (key) => linkUnregisteredHousehold(key, member.id), household, member),
    confirmPageReplacement: (household) =>
      confirmAction('replacePage', replaceHouseholdPage, household),
    confirmPageRevocation: (household) =>
      confirmAction('revokePage', revokeHouseholdPage, household),
    confirmRemoval: (household) => confirmAction('remove', deleteUnregisteredHousehold, household),
  }
}
