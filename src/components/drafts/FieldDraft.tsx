import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, type TextInputProps } from 'react-native'

import type { DraftField, DraftValues } from '../../domain/drafts/draftTemplates'
import {
  MAX_CANCEL_REASON_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PACK_NUMBER_LENGTH,
} from '../../domain/limits'
import FieldText from '../forms/FieldText'

type Props = { control: Control<DraftValues>; isRequired: boolean; name: DraftField }

export default function FieldDraft(props: Props): React.ReactElement {
  const { control, isRequired, name } = props
  const { t } = useTranslation()
  const label = t(`drafts.fields.${name}.label`)
  const prompt = t(`drafts.fields.${name}.prompt`)
  return (
    <FieldText
      control={control}
      label={isRequired ? label : t('drafts.optional', { label })}
      maxLength={MAX_NOTES_LENGTH}
      name={name}
      placeholder={prompt}
      requiredMessage={isRequired ? t('drafts.required') : undefined}
      {...INPUT_PROPS[name]}
    />
  )
}

const styles = StyleSheet.create({
  agenda: { minHeight: 320 },
  list: { minHeight: 140 },
  wrapped: { minHeight: 72 },
})

/** One line of text that wraps. The return key closes the keyboard. */
const WRAPPED_LINE_PROPS: TextInputProps = {
  multiline: true,
  returnKeyType: 'done',
  style: styles.wrapped,
  submitBehavior: 'blurAndSubmit',
}

const INPUT_PROPS: Partial<Record<DraftField, TextInputProps>> = {
  agenda: { multiline: true, style: styles.agenda },
  date: WRAPPED_LINE_PROPS,
  details: { multiline: true },
  eventName: { autoCapitalize: 'words' },
  highlight: { multiline: true },
  inviteLink: { autoCapitalize: 'none', autoCorrect: false, inputMode: 'url' },
  location: { autoCapitalize: 'words' },
  packingList: { multiline: true, style: styles.list },
  packNumber: { inputMode: 'numeric', maxLength: MAX_PACK_NUMBER_LENGTH },
  reason: { maxLength: MAX_CANCEL_REASON_LENGTH, multiline: true },
  senderName: { autoCapitalize: 'words', autoComplete: 'name', maxLength: MAX_NAME_LENGTH },
  tasks: { multiline: true },
}
