import { type StaticScreenProps } from '@react-navigation/native'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { FormProvider, useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useAccountGate } from '../../components/account/useAccountGate'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import { useCloseScreen } from '../../components/hooks/useCloseScreen'
import { useOpenHomeOrWelcome } from '../../components/hooks/useOpenHomeOrWelcome'
import { useRequest } from '../../components/hooks/useRequest'
import AppText from '../../components/kit/AppText'
import BannerError from '../../components/kit/BannerError'
import ButtonAction from '../../components/kit/ButtonAction'
import Column from '../../components/kit/Column'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import CardExitAction from '../../components/packs/CardExitAction'
import CardPackLogo from '../../components/packs/CardPackLogo'
import FieldsPackProfile from '../../components/packs/FieldsPackProfile'
import InputYearStart from '../../components/packs/InputYearStart'
import ModalDeletePack from '../../components/packs/ModalDeletePack'
import ScreenPackMissing from '../../components/packs/ScreenPackMissing'
import { useShowSheet } from '../../components/sheets/useShowSheet'
import { normalizePackProfile } from '../../domain/packs/packProfile'
import type { Pack, PackRequest } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { updatePack } from '../../redux/memberships/packThunks'
import { selectMembership } from '../../redux/packs/packSelectors'
import { localProfileChanged } from '../../redux/settings/settingsSlice'
import { selectIsOffline } from '../../redux/status/statusSlice'

/** A null `packId` edits this phone's local profile. */
type Props = StaticScreenProps<{ packId: string | null }>

export default function PackEditor(props: Props): React.ReactElement {
  const { packId } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const closeScreen = useCloseScreen()
  const openHomeOrWelcome = useOpenHomeOrWelcome()
  const showSheet = useShowSheet()
  const { requireAdult } = useAccountGate()
  const { errorMessage, isPending, runRequest } = useRequest()
  const isOffline = useAppSelector(selectIsOffline)
  const membership = useAppSelector((state) => selectMembership(state, packId))
  const localProfile = useAppSelector((state) => state.settings.localProfile)
  const { name, number, timeZone, yearStartMonth } = membership?.pack ?? localProfile
  const form = useForm({ defaultValues: { name, number, timeZone, yearStartMonth } })
  const yearStart = useController({ control: form.control, name: 'yearStartMonth' }).field
  const disableGuard = useDiscardGuard(form.formState.isDirty)

  async function saveProfile(values: Required<PackRequest>): Promise<void> {
    const profile = normalizePackProfile(values)
    if (packId === null) {
      dispatch(localProfileChanged(profile))
    } else if (await requireAdult()) {
      await dispatch(updatePack(packId, profile))
    } else {
      return
    }
    disableGuard()
    closeScreen()
  }

  async function confirmDeletion(pack: Pack): Promise<void> {
    if (
      await showSheet<boolean>((close) => <ModalDeletePack onClose={close} pack={pack} />, {
        isPackIndependent: true,
      })
    ) {
      disableGuard()
      openHomeOrWelcome()
    }
  }

  if (packId !== null && !membership) {
    return <ScreenPackMissing />
  }
  return (
    <ScreenLayout
      footer={
        <Column flexGrow gap={8}>
          <BannerError message={errorMessage} />
          <ButtonAction
            isDisabled={isOffline && packId !== null}
            isLoading={isPending}
            label={t('common.save')}
            onPress={() => runRequest(form.handleSubmit(saveProfile))}
          />
        </Column>
      }
      offlineMessage={membership && t('members.offline')}
      title={t('packs.editor.title')}>
      <ScreenScroll>
        {!membership && <AppText color="textMuted">{t('packs.editor.localIntro')}</AppText>}
        <FormProvider {...form}>
          <FieldsPackProfile isNumberOptional={packId === null} />
        </FormProvider>
        <InputYearStart onChange={yearStart.onChange} value={yearStart.value} />
        {membership && <CardPackLogo pack={membership.pack} />}
        {membership?.role === 'leader' && (
          <CardExitAction
            icon={Trash2}
            onPress={() => confirmDeletion(membership.pack)}
            title={t('packs.delete.open')}
          />
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
