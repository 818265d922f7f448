import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { MAX_PARTY_COUNT, MAX_QUESTION_ANSWER_LENGTH } from '../../domain/limits'
import {
  findRsvpError,
  PARTY_FIELDS,
  pickRsvpValues,
  type RsvpValues,
} from '../../domain/responses/rsvp'
import FieldText from '../forms/FieldText'
import InputStepper from '../forms/InputStepper'
import AppText from '../kit/AppText'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import Row from '../kit/Row'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'
import InputAnswer from './InputAnswer'

type Props = {
  initialValues: RsvpValues
  message: string
  onClose: CloseSheet<RsvpValues>
  /** The event's question. Empty if it has none. */
  question?: string
  title: string
}

export default function ModalRsvp(props: Props): React.ReactElement {
  const { initialValues, message, onClose, question, title } = props
  const { t } = useTranslation()
  const { control, formState, handleSubmit } = useForm({
    defaultValues: pickRsvpValues(initialValues),
  })

  function validateValues(_answer: string, values: RsvpValues): string | undefined {
    const error = findRsvpError(values)
    return error && t(`responses.party.errors.${error}`, { limit: MAX_PARTY_COUNT })
  }

  function saveValues(values: RsvpValues): void {
    onClose({ ...values, questionAnswer: values.questionAnswer.trim() })
  }

  return (
    <ModalForm
      footer={
        <>
          <BannerError message={formState.errors.answer?.message} />
          <ButtonAction label={t('common.save')} onPress={handleSubmit(saveValues)} />
        </>
      }
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={title}>
      <AppText color="textMuted" variant="detail">
        {message}
      </AppText>
      <Controller
        control={control}
        name="answer"
        render={({ field }) => <InputAnswer onChange={field.onChange} value={field.value} />}
        rules={{ validate: validateValues }}
      />
      {PARTY_FIELDS.map((name) => (
        <Row flexWrap justifyContent="flex-end" key={name}>
          <AppText style={styles.label} variant="itemTitle">
            {t(`responses.party.labels.${name}`)}
          </AppText>
          <Controller
            control={control}
            name={name}
            render={({ field }) => (
              <InputStepper
                label={t(`responses.party.labels.${name}`)}
                max={MAX_PARTY_COUNT}
                min={0}
                onChange={field.onChange}
                value={field.value}
              />
            )}
            rules={{ deps: 'answer' }}
          />
        </Row>
      ))}
      {question ? (
        <FieldText
          control={control}
          hint={t('events.question.answerHint')}
          label={question}
          maxLength={MAX_QUESTION_ANSWER_LENGTH}
          name="questionAnswer"
          returnKeyType="done"
        />
      ) : null}
    </ModalForm>
  )
}

const styles = StyleSheet.create({ label: { flexGrow: 1 } })
