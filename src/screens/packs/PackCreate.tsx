import { useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useAccountGate } from '../../components/account/useAccountGate'
import RowUploadEvents from '../../components/calendarImport/RowUploadEvents'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import { useCloseScreen } from '../../components/hooks/useCloseScreen'
import { useRequest } from '../../components/hooks/useRequest'
import AppText from '../../components/kit/AppText'
import BannerError from '../../components/kit/BannerError'
import ButtonAction from '../../components/kit/ButtonAction'
import Column from '../../components/kit/Column'
import RowCheckbox from '../../components/kit/RowCheckbox'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import FieldDisplayName from '../../components/members/FieldDisplayName'
import FieldsPackProfile from '../../components/packs/FieldsPackProfile'
import { normalizePackProfile } from '../../domain/packs/packProfile'
import { saveDisplayName } from '../../redux/account/sessionThunks'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { createPack } from '../../redux/memberships/packThunks'
import { selectMembership } from '../../redux/packs/packSelectors'
import { selectLocalRecordCount } from '../../redux/planning/planningSelectors'
import { selectUser } from '../../redux/session/sessionSlice'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { moveLocalRecords } from '../../redux/sync/moveLocalRecords'
import { toastShown } from '../../redux/toast/toastSlice'

export default function PackCreate(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const closeScreen = useCloseScreen()
  const { requireAdult } = useAccountGate()
  const { errorMessage, isPending, runRequest } = useRequest()
  const isOffline = useAppSelector(selectIsOffline)
  const hasLocalRecords = useAppSelector((state) => selectLocalRecordCount(state) > 0)
  const { name, number, timeZone, yearStartMonth } = useAppSelector(
    (state) => state.settings.localProfile,
  )
  const [uploadsLocalRecords, setUploadsLocalRecords] = useState(true)
  const [withheldEventIds, setWithheldEventIds] = useState<ReadonlySet<string>>(new Set())
  const needsDisplayName = useAppSelector((state) => selectUser(state)?.displayName === '')
  const form = useForm({
    defaultValues: { displayName: '', name, number, timeZone, yearStartMonth },
  })
  const disableGuard = useDiscardGuard(form.formState.isDirty)

  const submitPack = form.handleSubmit(async ({ displayName, ...profile }) => {
    if (displayName !== '') {
      await dispatch(saveDisplayName(displayName.trim()))
    }
    const previousState = store.getState()
    const { pack } = await dispatch(createPack(normalizePackProfile(profile)))
    if (uploadsLocalRecords) {
      await dispatch(moveLocalRecords(pack.id, withheldEventIds))
    }
    const outcome = selectMembership(previousState, pack.id) ? 'existing' : 'created'
    dispatch(toastShown(t(`packs.create.${outcome}`, { number: pack.number })))
    disableGuard()
    closeScreen()
  })

  // The form is validated before and after the gate, because signing in can add `displayName`.
  const submitForm = form.handleSubmit(async () => {
    if (await requireAdult()) {
      await runRequest(submitPack)
    }
  })

  return (
    <ScreenLayout
      footer={
        <Column flexGrow gap={8}>
          <BannerError message={errorMessage} />
          <ButtonAction
            isDisabled={isOffline}
            isLoading={isPending}
            label={t('packs.create.submit')}
            onPress={submitForm}
          />
        </Column>
      }
      offlineMessage={t('packs.create.offline')}
      title={t('packs.create.title')}>
      <ScreenScroll>
        <AppText color="textMuted">{t('packs.create.intro')}</AppText>
        <FormProvider {...form}>
          {needsDisplayName && <FieldDisplayName />}
          <FieldsPackProfile />
        </FormProvider>
        {hasLocalRecords && (
          <RowCheckbox
            detail={t('packs.create.uploadDetail')}
            isChecked={uploadsLocalRecords}
            isOutlined
            onChange={setUploadsLocalRecords}
            title={t('packs.create.upload')}
          />
        )}
        {uploadsLocalRecords && (
          <RowUploadEvents onChange={setWithheldEventIds} withheldIds={withheldEventIds} />
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
