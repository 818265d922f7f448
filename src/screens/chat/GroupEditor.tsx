import { StackActions, type StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'

import { useAccountGate } from '../../components/account/useAccountGate'
import InputMemberShortcuts from '../../components/chat/InputMemberShortcuts'
import ListContacts from '../../components/chat/ListContacts'
import { useContacts } from '../../components/chat/useContacts'
import { useFormatContactDetail } from '../../components/chat/useFormatContactDetail'
import FieldText from '../../components/forms/FieldText'
import { toggleSelection } from '../../components/forms/toggleSelection'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import { useCloseScreen } from '../../components/hooks/useCloseScreen'
import { useRequest } from '../../components/hooks/useRequest'
import AppText from '../../components/kit/AppText'
import BannerError from '../../components/kit/BannerError'
import ButtonAction from '../../components/kit/ButtonAction'
import Column from '../../components/kit/Column'
import RowCheckbox from '../../components/kit/RowCheckbox'
import ScreenLayout from '../../components/layout/ScreenLayout'
import { formatUserName } from '../../components/members/memberDisplay'
import { buildGroupUpdate } from '../../domain/chat/groups'
import { MAX_NAME_LENGTH } from '../../domain/limits'
import type { GroupInputRequest } from '../../generated/api'
import { saveGroup, updateGroup } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'

/** `group` is omitted for a new group. Its `userIds` leave out the signed-in user. */
type Props = StaticScreenProps<{
  group?: GroupInputRequest & { channelId: string }
  packId: string
}>

export default function GroupEditor(props: Props): React.ReactElement {
  const { group, packId } = props.route.params
  const { t } = useTranslation()
  const formatContactDetail = useFormatContactDetail()
  const dispatch = useAppDispatch()
  const closeScreen = useCloseScreen()
  const [channelId] = useState(() => group?.channelId ?? createUuid())
  const { control, formState, handleSubmit } = useForm<GroupInputRequest>({
    defaultValues: group ?? { name: '', userIds: [] },
  })
  const { field: selection } = useController({ control, name: 'userIds' })
  const disableDiscardGuard = useDiscardGuard(formState.isDirty)
  const request = useContacts(packId)
  const isOffline = useAppSelector(selectIsOffline)
  const { requireAdult } = useAccountGate()
  const { errorMessage, isPending, runRequest } = useRequest()

  async function submitGroup({ name, userIds }: GroupInputRequest): Promise<void> {
    if (await requireAdult()) {
      if (group) {
        await dispatch(
          updateGroup({ channelId, packId }, buildGroupUpdate(group, { name, userIds })),
        )
      } else {
        await dispatch(saveGroup({ channelId, packId }, { name, userIds }))
      }
      disableDiscardGuard()
      closeScreen(group ? StackActions.pop() : StackActions.replace('Channel', { channelId }))
    }
  }

  const header = (
    <>
      <FieldText
        autoCapitalize="sentences"
        control={control}
        label={t('chat.group.name')}
        maxLength={MAX_NAME_LENGTH}
        name="name"
        requiredMessage={t('chat.group.nameRequired')}
        returnKeyType="done"
      />
      <InputMemberShortcuts
        contacts={request.data ?? []}
        onChange={selection.onChange}
        value={selection.value}
      />
    </>
  )
  const footer = (
    <Column flexGrow gap={8}>
      <BannerError message={errorMessage} />
      <AppText align="center" color="textMuted" variant="detail">
        {t('chat.group.selectedCount', { count: selection.value.length })}
      </AppText>
      <ButtonAction
        isDisabled={isOffline}
        isLoading={isPending}
        label={t(group ? 'common.save' : 'chat.group.confirm')}
        onPress={() => runRequest(handleSubmit(submitGroup))}
      />
    </Column>
  )
  return (
    <ScreenLayout
      footer={footer}
      leading="close"
      title={t(group ? 'chat.group.edit' : 'chat.group.create')}>
      <ListContacts
        header={header}
        renderRow={(contact) => (
          <RowCheckbox
            detail={formatContactDetail(contact)}
            isChecked={selection.value.includes(contact.id)}
            onChange={() => selection.onChange(toggleSelection(selection.value, contact.id))}
            title={formatUserName(contact)}
          />
        )}
        request={request}
      />
    </ScreenLayout>
  )
}
