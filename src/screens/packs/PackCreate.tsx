import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useAccountGate } from '../../components/account/useAccountGate'
import RowUploadEvents from '../../components/calendarImport/RowUploadEvents'
import FieldText from '../../components/forms/FieldText'
import { useRequest } from '../../components/hooks/useRequest'
import AppText from '../../components/kit/AppText'
import BannerError from '../../components/kit/BannerError'
import ButtonAction from '../../components/kit/ButtonAction'
import RowCheckbox from '../../components/kit/RowCheckbox'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { MAX_NAME_LENGTH, MAX_PACK_NUMBER_LENGTH } from '../../domain/limits'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { createPack } from '../../redux/packs/packThunks'
import { selectLocalRecordCount } from '../../redux/planning/planningSelectors'
import { uploadLocalRecords } from '../../redux/planning/uploadLocalRecords'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { toastShown } from '../../redux/toast/toastSlice'

export default function PackCreate(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { requireAdult } = useAccountGate()
  const { errorMessage, isPending, runRequest } = useRequest()
  const isOffline = useAppSelector(selectIsOffline)
  const hasLocalRecords = useAppSelector((state) => selectLocalRecordCount(state) > 0)
  const { name, number, timeZone } = useAppSelector((state) => state.settings.localProfile)
  const [uploadsLocalRecords, setUploadsLocalRecords] = useState(true)
  const [withheldEventIds, setWithheldEventIds] = useState<ReadonlySet<string>>(new Set())
  const { control, handleSubmit } = useForm({ defaultValues: { name, number, timeZone } })

  const submitForm = handleSubmit(async (values) => {
    if (!(await requireAdult())) {
      return
    }
    await runRequest(async () => {
      const { pack } = await dispatch(createPack(values))
      if (uploadsLocalRecords) {
        dispatch(uploadLocalRecords(pack.id, withheldEventIds))
      }
      dispatch(toastShown(t('packs.create.created', { number: pack.number })))
      navigation.goBack()
    })
  })

  return (
    <ScreenLayout
      footer={
        <ButtonAction
          grows
          isDisabled={isOffline}
          isLoading={isPending}
          label={t('packs.create.submit')}
          onPress={submitForm}
        />
      }
      offlineMessage={t('packs.create.offline')}
      title={t('packs.create.title')}>
      <ScreenScroll>
        <AppText color="textMuted">{t('packs.create.intro')}</AppText>
        <FieldText
          control={control}
          inputMode="numeric"
          label={t('packs.number')}
          maxLength={MAX_PACK_NUMBER_LENGTH}
          name="number"
          requiredMessage={t('packs.numberRequired')}
        />
        <FieldText
          autoCapitalize="words"
          control={control}
          hint={t('packs.nameHint')}
          label={t('packs.name')}
          maxLength={MAX_NAME_LENGTH}
          name="name"
          returnKeyType="done"
        />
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
        <BannerError message={errorMessage} />
      </ScreenScroll>
    </ScreenLayout>
  )
}
