import Check from 'lucide-react-native/icons/check'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'

import { buildPhoneUrl } from '../../domain/members/phoneNumber'
import type { HouseholdReach } from '../../domain/notices/reach'
import { i18n, runInLanguage } from '../../global/translations/i18n'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectActiveMembers } from '../../redux/members/memberSelectors'
import { setHouseholdTold } from '../../redux/notices/noticeThunks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { selectLanguage } from '../../redux/settings/settingsSlice'
import { useOpenUrl } from '../hooks/useOpenUrl'
import { formatHousehold } from '../households/householdDisplay'
import { useConfirm } from '../sheets/useConfirm'
import { useShowActions } from '../sheets/useShowActions'
import { buildTextUrl } from './buildTextUrl'

type Contact = { name: string; phoneNumber: string }

type ReachHousehold = {
  hasPhoneNumber: boolean
  markTold: () => void
  showMenu: () => void
  /** Opens the menu if several adults have a number, because a text goes to only one. */
  startText: () => void
}

export function useReachHousehold(row: HouseholdReach, formatText: () => string): ReachHousehold {
  const { household } = row
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const openUrl = useOpenUrl()
  const showActions = useShowActions()
  const pack = useAppSelector(selectPackProfile)
  const adults = useAppSelector((state) => selectActiveMembers(state, pack.id))
    .filter(({ householdId }) => householdId === household.id)
    .map(({ displayName, phoneNumber }): Contact => ({ name: displayName, phoneNumber }))
  const contacts = (household.profile ? [household.profile] : adults).filter(
    ({ phoneNumber }) => phoneNumber !== '',
  )
  const appLanguage = useAppSelector(selectLanguage)

  function markTold(): void {
    dispatch(setHouseholdTold(row, true))
  }

  /** The system does not report whether a text was sent or a call was answered. */
  async function openContactUrl({ name, phoneNumber }: Contact, url: string): Promise<void> {
    openUrl(url, t('members.phone.openFailed', { phoneNumber }))
    const isTold = await confirm({
      cancelLabel: t('notices.contact.notYet'),
      confirmLabel: t('notices.contact.markTold'),
      icon: Check,
      message: t('notices.contact.questionDetail'),
      title: t('notices.contact.question', { name }),
    })
    if (isTold) {
      markTold()
    }
  }

  function textContact(contact: Contact): void {
    const body = runInLanguage(household.profile?.language ?? appLanguage, () =>
      i18n.t('notices.text.fromPack', { packNumber: pack.number, text: formatText() }),
    )
    openContactUrl(contact, buildTextUrl(contact.phoneNumber, body))
  }

  function showMenu(): void {
    showActions(formatHousehold(household), [
      ...contacts.flatMap((contact) => [
        {
          detail: contact.phoneNumber,
          icon: MessageSquare,
          label: t('notices.contact.text', { name: contact.name }),
          onPress: () => textContact(contact),
        },
        {
          icon: Phone,
          label: t('notices.contact.call', { name: contact.name }),
          onPress: () => openContactUrl(contact, buildPhoneUrl('tel', contact.phoneNumber)),
        },
      ]),
      { icon: Check, label: t('notices.contact.markTold'), onPress: markTold, tone: 'success' },
    ])
  }

  const onlyContact = contacts.length === 1 ? contacts[0] : undefined
  const startText = onlyContact ? () => textContact(onlyContact) : showMenu
  return { hasPhoneNumber: contacts.length > 0, markTold, showMenu, startText }
}
