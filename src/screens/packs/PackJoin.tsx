import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAccountGate } from '../../components/account/useAccountGate'
import InputInviteCode from '../../components/forms/InputInviteCode'
import { useOpenHome } from '../../components/hooks/useOpenHome'
import { useRequest } from '../../components/hooks/useRequest'
import AppText from '../../components/kit/AppText'
import BannerError from '../../components/kit/BannerError'
import ButtonAction from '../../components/kit/ButtonAction'
import Column from '../../components/kit/Column'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { INVITE_CODE_LENGTH } from '../../domain/limits'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { joinPack, previewInvite } from '../../redux/memberships/packThunks'
import { pendingInviteCodeChanged } from '../../redux/packs/packsSlice'
import { selectIsOffline } from '../../redux/status/statusSlice'

export default function PackJoin(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const openHome = useOpenHome()
  const { requireAdult } = useAccountGate()
  const { clearError, errorMessage, isPending, runRequest } = useRequest()
  const code = useAppSelector((state) => state.packs.pendingInviteCode)
  const isOffline = useAppSelector(selectIsOffline)
  const canJoin = code.length === INVITE_CODE_LENGTH && !isOffline

  function changeCode(newCode: string): void {
    clearError()
    dispatch(pendingInviteCodeChanged(newCode))
  }

  async function openInvite(): Promise<void> {
    const preview = await dispatch(previewInvite(code))
    if (preview.isMember) {
      await dispatch(joinPack({ code }))
      openHome()
    } else {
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
            {t('packs.join.heading')}
          </AppText>
          <AppText align="center" color="textMuted">
            {t('packs.join.hint')}
          </AppText>
        </Column>
        <InputInviteCode
          autoFocus={code === ''}
          isInvalid={errorMessage !== undefined}
          label={t('packs.invite.code')}
          onChange={changeCode}
          onSubmit={submitCode}
          value={code}
        />
        <BannerError message={errorMessage} />
        <ButtonAction
          isDisabled={!canJoin}
          isLoading={isPending}
          label={t('packs.join.submit')}
          onPress={submitCode}
        />
      </ScreenScroll>
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({ content: { gap: 24, paddingTop: 32 } })
