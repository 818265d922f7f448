import { StackActions, type StaticScreenProps } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import BarMessageActions from '../../components/drafts/BarMessageActions'
import BarPostAction from '../../components/drafts/BarPostAction'
import { formatDraftVersions } from '../../components/drafts/draftText'
import FormDraft from '../../components/drafts/FormDraft'
import FormDraftMessage from '../../components/drafts/FormDraftMessage'
import InputDestination from '../../components/drafts/InputDestination'
import InputDraftSubject from '../../components/drafts/InputDraftSubject'
import { useDraftDestination } from '../../components/drafts/useDraftDestination'
import { useDraftForm } from '../../components/drafts/useDraftForm'
import { useEditableMessage } from '../../components/drafts/useEditableMessage'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import { useCloseScreen } from '../../components/hooks/useCloseScreen'
import ButtonAction from '../../components/kit/ButtonAction'
import ButtonIcon from '../../components/kit/ButtonIcon'
import Segments from '../../components/kit/Segments'
import InputLanguageChoice from '../../components/languages/InputLanguageChoice'
import { useLanguageChoice } from '../../components/languages/useLanguageChoice'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import {
  type DraftKind,
  type DraftValues,
  isDraftComplete,
} from '../../domain/drafts/draftTemplates'
import { useAppDispatch } from '../../redux/hooks'
import { localProfileChanged } from '../../redux/settings/settingsSlice'

const STEPS = ['message', 'details'] as const

type Props = StaticScreenProps<{ kind: DraftKind }>

export default function DraftEditor(props: Props): React.ReactElement {
  const { kind } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const closeScreen = useCloseScreen()
  const [step, setStep] = useState<(typeof STEPS)[number]>('message')
  const [exportedText, setExportedText] = useState<string>()
  const languageChoice = useLanguageChoice()
  const draft = useDraftForm(kind, languageChoice.languages)
  const { control, formState, handleSubmit } = draft.form
  const values = useWatch({ control }) as DraftValues
  const destination = useDraftDestination(kind, draft.denIds)
  const { channel } = destination
  const isPost = channel !== null
  const message = useEditableMessage(
    formatDraftVersions(kind, draft.listVersions(values), { isPost }),
  )
  // A canceled share looks like a completed one, so sharing does not disable the guard.
  const disableGuard = useDiscardGuard(formState.isDirty || message.isEdited)

  if (step === 'message' && !isDraftComplete(kind, values)) {
    setStep('details')
  }

  const showMessage = handleSubmit(async ({ packNumber }) => {
    // Only the local profile can lack a number. Storing it fills in the next draft.
    if (formState.defaultValues?.packNumber === '') {
      dispatch(localProfileChanged({ number: packNumber.trim() }))
    }
    if (message.isStale) {
      await message.confirmReset()
    }
    setStep('message')
  })

  function closeEditor(): void {
    disableGuard()
    closeScreen()
  }

  function openChannel(channelId: string): void {
    disableGuard()
    closeScreen(StackActions.replace('Channel', { channelId }))
  }

  const sendActions = channel ? (
    <BarPostAction
      channel={channel}
      eventId={kind === 'thanks' ? undefined : draft.entry?.id}
      onPosted={() => openChannel(channel.id)}
      text={message.text}
    />
  ) : (
    <BarMessageActions onExport={() => setExportedText(message.text)} text={message.text} />
  )

  return (
    <ScreenLayout
      actions={
        exportedText === message.text ? (
          <ButtonIcon icon={Check} label={t('common.done')} onPress={closeEditor} />
        ) : undefined
      }
      footer={
        step === 'details' ? (
          <ButtonAction flexGrow label={t('drafts.preview')} onPress={showMessage} />
        ) : (
          sendActions
        )
      }
      offlineMessage={isPost ? t('drafts.post.offline') : undefined}
      segments={
        <Segments
          onChange={(nextStep) => (nextStep === 'message' ? showMessage() : setStep(nextStep))}
          options={STEPS.map((value) => ({ label: t(`drafts.steps.${value}`), value }))}
          value={step}
        />
      }
      title={t(`drafts.kinds.${kind}.title`)}>
      <ScreenScroll key={step}>
        <InputDraftSubject draft={draft} kind={kind} />
        {step === 'details' ? (
          <FormDraft draft={draft} isPost={isPost} kind={kind} values={values} />
        ) : (
          <>
            <InputDestination destination={destination} />
            <InputLanguageChoice {...languageChoice.inputProps} />
            <FormDraftMessage message={message} />
          </>
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
