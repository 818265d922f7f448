import UserRoundX from 'lucide-react-native/icons/user-round-x'
import { useTranslation } from 'react-i18next'

import { formatUnsavedWarning } from '../../components/account/formatUnsavedWarning'
import { useAccountGate } from '../../components/account/useAccountGate'
import { useOpenHomeOrWelcome } from '../../components/hooks/useOpenHomeOrWelcome'
import AppText from '../../components/kit/AppText'
import ButtonAction from '../../components/kit/ButtonAction'
import Card from '../../components/kit/Card'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import TextLegalSection from '../../components/legal/TextLegalSection'
import { useLastLeaderGate } from '../../components/members/useLastLeaderGate'
import { useConfirm } from '../../components/sheets/useConfirm'
import { getLegalDocument } from '../../domain/legal/legalDocuments'
import { deleteAccount } from '../../redux/account/sessionThunks'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { selectMemberships } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { toastShown } from '../../redux/toast/toastSlice'

export default function AccountDelete(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const confirm = useConfirm()
  const openHomeOrWelcome = useOpenHomeOrWelcome()
  const { requireSignIn } = useAccountGate()
  const requireOtherLeader = useLastLeaderGate()
  const isOffline = useAppSelector(selectIsOffline)
  const { sections, summary, title, translationNote } = getLegalDocument('delete-account')

  async function requireOtherLeaders(): Promise<boolean> {
    for (const { pack, role } of selectMemberships(store.getState())) {
      if (role === 'leader' && !(await requireOtherLeader(pack.id))) {
        return false
      }
    }
    return true
  }

  async function confirmDeletion(): Promise<void> {
    if (!(await requireSignIn()) || !(await requireOtherLeaders())) {
      return
    }
    const isDeleted = await confirm({
      confirmLabel: t('account.delete.confirm'),
      icon: UserRoundX,
      isDestructive: true,
      message: [t('account.delete.message'), formatUnsavedWarning(store.getState())]
        .filter(Boolean)
        .join('\n\n'),
      onConfirm: () => dispatch(deleteAccount()),
      title: t('account.delete.question'),
    })
    if (isDeleted) {
      dispatch(toastShown(t('account.delete.done')))
      openHomeOrWelcome()
    }
  }

  return (
    <ScreenLayout
      footer={
        <ButtonAction
          flexGrow
          isDisabled={isOffline}
          label={t('account.delete.submit')}
          onPress={confirmDeletion}
          variant="danger"
        />
      }
      hasHero>
      <ScreenScroll>
        <ScreenHero offlineMessage={t('account.delete.offline')}>
          <AppText color="onHeader" role="heading" variant="headline">
            {title}
          </AppText>
          <AppText color="onHeaderMuted">{summary}</AppText>
        </ScreenHero>
        {sections.map((section) => (
          <Card key={section.title}>
            <TextLegalSection section={section} />
          </Card>
        ))}
        {translationNote && (
          <AppText color="textMuted" variant="detail">
            {translationNote}
          </AppText>
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
