import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import BarMessageActions from '../../components/drafts/BarMessageActions'
import { formatDraft } from '../../components/drafts/draftText'
import FormDraft from '../../components/drafts/FormDraft'
import FormDraftMessage from '../../components/drafts/FormDraftMessage'
import { useDraftForm } from '../../components/drafts/useDraftForm'
import { useEditableMessage } from '../../components/drafts/useEditableMessage'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import ButtonAction from '../../components/kit/ButtonAction'
import ButtonIcon from '../../components/kit/ButtonIcon'
import Segments from '../../components/kit/Segments'
import ScreenLayout from '../../components/layout/ScreenLayout'
import type { DraftKind, DraftValues } from '../../domain/drafts/draftTemplates'
import { useAppDispatch } from '../../redux/hooks'
import { localProfileChanged } from '../../redux/settings/settingsSlice'

const STEPS = ['details', 'message'] as const

type Props = StaticScreenProps<{ kind: DraftKind }>

export default function DraftEditor(props: Props): React.ReactElement {
  const { kind } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const [step, setStep] = useState<(typeof STEPS)[number]>('details')
  const [exportedText, setExportedText] = useState<string>()
  const draft = useDraftForm(kind)
  const { control, formState, handleSubmit } = draft.form
  const values = useWatch({ control }) as DraftValues
  const message = useEditableMessage(formatDraft(kind, values))
  // A canceled share looks like a completed one, so sharing does not disable the guard.
  const disableGuard = useDiscardGuard(formState.isDirty || message.isEdited)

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
    navigation.goBack()
  }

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
          <BarMessageActions onExport={() => setExportedText(message.text)} text={message.text} />
        )
      }
      segments={
        <Segments
          onChange={(nextStep) => (nextStep === 'message' ? showMessage() : setStep(nextStep))}
          options={STEPS.map((value) => ({ label: t(`drafts.steps.${value}`), value }))}
          value={step}
        />
      }
      title={t(`drafts.kinds.${kind}.title`)}>
      {step === 'details' ? (
        <FormDraft draft={draft} kind={kind} values={values} />
      ) : (
        <FormDraftMessage message={message} />
      )}
    </ScreenLayout>
  )
}
