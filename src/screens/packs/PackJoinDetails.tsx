import type { StaticScreenProps } from '@react-navigation/native'
import { FormProvider, useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { ApiError } from '../../api/ApiError'
import { useAccountGate } from '../../components/account/useAccountGate'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import { useOpenHome } from '../../components/hooks/useOpenHome'
import { useRequest } from '../../components/hooks/useRequest'
import BannerError from '../../components/kit/BannerError'
import ButtonAction from '../../components/kit/ButtonAction'
import CardRows from '../../components/kit/CardRows'
import Column from '../../components/kit/Column'
import RowItem from '../../components/kit/RowItem'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import FieldDisplayName from '../../components/members/FieldDisplayName'
import FieldFamilyCode from '../../components/members/FieldFamilyCode'
import InputHouseholdDens from '../../components/members/InputHouseholdDens'
import InputPhoneNumber from '../../components/members/InputPhoneNumber'
import { formatPackNumber } from '../../components/packs/formatPackName'
import TilePack from '../../components/packs/TilePack'
import { isScoutCountValid } from '../../domain/dens/householdDens'
import { MAX_HOUSEHOLD_SCOUTS_PER_DEN } from '../../domain/limits'
import { isPhoneNumberValid } from '../../domain/members/phoneNumber'
import type { HouseholdDen, InvitePreview } from '../../generated/api'
import { saveDisplayName } from '../../redux/account/sessionThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { joinPack } from '../../redux/memberships/packThunks'
import { selectUser } from '../../redux/session/sessionSlice'
import { selectIsOffline } from '../../redux/status/statusSlice'

type Props = StaticScreenProps<{ code: string; preview: InvitePreview }>
type Values = {
  dens: HouseholdDen[] | null
  displayName: string
  familyCode: string
  phoneNumber: string
}

/** The second step of joining, reached only with a valid invite code. */
export default function PackJoinDetails(props: Props): React.ReactElement {
  const { code, preview } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const openHome = useOpenHome()
  const { requireAdult } = useAccountGate()
  const { errorMessage, isPending, runRequest } = useRequest()
  const isOffline = useAppSelector(selectIsOffline)
  const savedName = useAppSelector((state) => selectUser(state)?.displayName ?? '')
  const pendingFamilyCode = useAppSelector((state) => state.packs.pendingFamilyCode)
  const form = useForm<Values>({
    defaultValues: {
      dens: null,
      displayName: savedName,
      familyCode: pendingFamilyCode,
      phoneNumber: '',
    },
  })
  const densController = useController({
    control: form.control,
    name: 'dens',
    rules: {
      // With a family code, the household's dens apply.
      validate: (dens, { familyCode }) =>
        dens
          ? dens.every(isScoutCountValid) ||
            t('members.dens.scoutCountRange', { limit: MAX_HOUSEHOLD_SCOUTS_PER_DEN })
          : familyCode !== '' || t('members.dens.required'),
    },
  })
  const phoneController = useController({
    control: form.control,
    name: 'phoneNumber',
    rules: { validate: (text) => isPhoneNumberValid(text) || t('members.phone.invalid') },
  })
  const formError =
    densController.fieldState.error ??
    phoneController.fieldState.error ??
    form.formState.errors.root
  const { id: packId, yearStartMonth } = preview.pack
  // Without a prefilled family code, the dens are required and must show without scrolling.
  const isFamilyCodeFirst = Boolean(form.formState.defaultValues?.familyCode)
  const disableGuard = useDiscardGuard(form.formState.isDirty)

  async function submitDetails({ dens, displayName, ...details }: Values): Promise<void> {
    if (!(await requireAdult())) {
      return
    }
    await dispatch(saveDisplayName(displayName.trim()))
    try {
      await dispatch(joinPack({ code, dens: dens ?? undefined, ...details }))
    } catch (error) {
      if (error instanceof ApiError && error.code === 'family_code_unknown') {
        form.setError('root', { message: t('members.familyCode.unknown') })
        return
      }
      throw error
    }
    disableGuard()
    openHome()
  }

  return (
    <ScreenLayout
      footer={
        <Column flexGrow gap={8}>
          <BannerError message={formError?.message ?? errorMessage} />
          <ButtonAction
            isDisabled={isOffline}
            isLoading={isPending}
            label={t('packs.join.confirm', { number: preview.pack.number })}
            onPress={() => runRequest(form.handleSubmit(submitDetails))}
          />
        </Column>
      }
      offlineMessage={t('packs.join.offline')}
      title={t('packs.join.detailsTitle')}>
      <ScreenScroll>
        <CardRows>
          <RowItem
            detail={preview.pack.name}
            leading={<TilePack logoPath={preview.pack.logoPath} size={48} />}
            title={formatPackNumber(preview.pack)}
          />
        </CardRows>
        <FormProvider {...form}>
          <FieldDisplayName />
          {isFamilyCodeFirst && <FieldFamilyCode />}
          <InputHouseholdDens
            directory={{ dens: preview.dens, packId, yearStartMonth }}
            isOwnHousehold
            onChange={densController.field.onChange}
            value={densController.field.value}
          />
          {!isFamilyCodeFirst && <FieldFamilyCode />}
          <InputPhoneNumber
            isOwnNumber
            onChange={phoneController.field.onChange}
            value={phoneController.field.value}
          />
        </FormProvider>
      </ScreenScroll>
    </ScreenLayout>
  )
}
