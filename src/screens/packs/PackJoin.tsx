import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAccountGate } from '../../components/account/useAccountGate'
import InputInviteCode from '../../components/forms/InputInviteCode'
import { useAnnouncement } from '../../components/hooks/useAnnouncement'
import { useOpenHome } from '../../components/hooks/useOpenHome'
import { useRequest } from '../../components/hooks/useRequest'
import AppText from '../../components/kit/AppText'
import BannerError from '../../components/kit/BannerError'
import BannerNotice from '../../components/kit/BannerNotice'
import ButtonAction from '../../components/kit/ButtonAction'
import Column from '../../components/kit/Column'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { useOpenFamilyCode } from '../../components/members/useOpenFamilyCode'
import { INVITE_CODE_LENGTH } from '../../domain/limits'
import { normalizeInviteCode, parseJoinLink } from '../../domain/packs/inviteCode'
import type { Membership } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { joinPack, previewInvite } from '../../redux/memberships/packThunks'
import { selectMemberships } from '../../redux/packs/packSelectors'
import {
  joinLinkReceived,
  packActivated,
  pendingInviteCodeChanged,
} from '../../redux/packs/packsSlice'
import { selectIsOffline } from '../../redux/status/statusSlice'

export default function PackJoin(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const openHome = useOpenHome()
  const openFamilyCode = useOpenFamilyCode()
  const { requireAdult } = useAccountGate()
  const { clearError, errorMessage, isPending, runRequest } = useRequest()
  const code = useAppSelector((state) => state.packs.pendingInviteCode)
  const familyCode = useAppSelector((state) => state.packs.pendingFamilyCode)
  const memberships = useAppSelector(selectMemberships)
  const isOffline = useAppSelector(selectIsOffline)
  const linkableMemberships = familyCode ? memberships : []
  const isCodeComplete = code.length === INVITE_CODE_LENGTH
  const canJoin = isCodeComplete && !isOffline
  const familyCodeNotice = t(
    isCodeComplete ? 'packs.join.familyCodeSaved' : 'packs.join.inviteNeeded',
  )
  useAnnouncement(familyCode ? familyCodeNotice : undefined)

  function changeCode(text: string): void {
    const linkCodes = parseJoinLink(text)
    clearError()
    dispatch(
      linkCodes ? joinLinkReceived(linkCodes) : pendingInviteCodeChanged(normalizeInviteCode(text)),
    )
  }

  function openOwnPack(membership: Membership): void {
    dispatch(packActivated(membership.pack.id))
    openHome()
    if (familyCode) {
      openFamilyCode(membership, familyCode)
    }
  }

  async function openInvite(): Promise<void> {
    const preview = await dispatch(previewInvite(code))
    if (preview?.isMember) {
      openOwnPack(await dispatch(joinPack({ code })))
    } else if (preview) {
      navigation.navigate('PackJoinDetails', { code, preview })
    }
  }

  async function submitCode(): Promise<void> {
    if (canJoin && (await requireAdult())) {
      await runRequest(openInvite)
    }
  }

  return (
    <ScreenLayout offlineMessage={t('packs.join.offline')} title={t('packs.join.title')}>
      <ScreenScroll contentContainerStyle={styles.content}>
        <Column gap={8}>
          <AppText align="center" role="heading" variant="display">
            {t(familyCode ? 'packs.join.headingAfterFamilyCode' : 'packs.join.heading')}
          </AppText>
          {familyCode ? (
            <BannerNotice icon={CircleCheck} message={familyCodeNotice} tone="success" />
          ) : (
            <AppText align="center" color="textMuted">
              {t('packs.join.hint')}
            </AppText>
          )}
        </Column>
        <InputInviteCode
          autoFocus={code === '' && linkableMemberships.length === 0}
          isInvalid={errorMessage !== undefined}
          label={t('packs.invite.code')}
          onChangeText={changeCode}
          onSubmit={submitCode}
          value={code}
        />
        <BannerError message={errorMessage} />
        <Column gap={12}>
          <ButtonAction
            isDisabled={!canJoin}
            isLoading={isPending}
            label={t('packs.join.submit')}
            onPress={submitCode}
          />
          {linkableMemberships.map((membership) => (
            <ButtonAction
              key={membership.id}
              label={t('packs.join.alreadyMember', { number: membership.pack.number })}
              onPress={() => openOwnPack(membership)}
              variant="tonal"
            />
          ))}
        </Column>
      </ScreenScroll>
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({ content: { gap: 24, paddingTop: 32 } })
