import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { addPollOption, type PollDraft, type PollErrors } from '../../domain/chat/pollDraft'
import {
  MAX_POLL_OPTION_LENGTH,
  MAX_POLL_OPTIONS,
  MAX_TITLE_LENGTH,
  MIN_POLL_OPTIONS,
} from '../../domain/limits'
import InputDateTime from '../forms/InputDateTime'
import InputText from '../forms/InputText'
import TextFieldError from '../forms/TextFieldError'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import ButtonLink from '../kit/ButtonLink'
import Card from '../kit/Card'
import Column from '../kit/Column'
import Row from '../kit/Row'

type Props = { errors: PollErrors; onChange: (draft: PollDraft) => void; value: PollDraft }

export default function FormPoll(props: Props): React.ReactElement {
  const { errors, onChange, value } = props
  const { closesOn, eventTitle, kind, options } = value
  const { t } = useTranslation()

  function formatError(field: keyof PollErrors): string | undefined {
    const error = errors[field]
    return error && t(`announcements.editor.errors.${error}`)
  }

  function renderOption(option: string, index: number): React.ReactElement {
    const label = t(`announcements.editor.${kind}.option`, { number: index + 1 })
    const replaceOption = (...replacements: string[]): void =>
      onChange({
        ...value,
        options: [...options.slice(0, index), ...replacements, ...options.slice(index + 1)],
      })
    return (
      <Row gap={0} key={index} style={styles.option}>
        <Column flexGrow>
          {kind === 'date' ? (
            <InputDateTime
              date={{ label, onChange: (date) => replaceOption(date), value: option }}
            />
          ) : (
            <InputText
              label={label}
              maxLength={MAX_POLL_OPTION_LENGTH}
              onChangeText={(text) => replaceOption(text)}
              returnKeyType="done"
              value={option}
            />
          )}
        </Column>
        {options.length > MIN_POLL_OPTIONS && (
          <View style={styles.removeButton}>
            <ButtonIcon
              color="textMuted"
              icon={X}
              label={t(`announcements.editor.${kind}.removeOption`, { number: index + 1 })}
              onPress={() => replaceOption()}
            />
          </View>
        )}
      </Row>
    )
  }

  return (
    <Card>
      {kind === 'date' && (
        <InputText
          error={formatError('eventTitle')}
          hint={t('announcements.editor.eventTitleHint')}
          label={t('announcements.editor.eventTitle')}
          maxLength={MAX_TITLE_LENGTH}
          onChangeText={(text) => onChange({ ...value, eventTitle: text })}
          returnKeyType="done"
          value={eventTitle}
        />
      )}
      {options.map(renderOption)}
      <TextFieldError message={formatError('options')} />
      {options.length < MAX_POLL_OPTIONS && (
        <ButtonLink
          icon={Plus}
          label={t(`announcements.editor.${kind}.addOption`)}
          onPress={() => onChange(addPollOption(value))}
        />
      )}
      <InputDateTime
        date={{
          label: t('announcements.editor.closesOn'),
          onChange: (date) => onChange({ ...value, closesOn: date }),
          value: closesOn,
        }}
        error={formatError('closesOn')}
      />
      <AppText color="textMuted" variant="detail">
        {t('announcements.editor.pollHint')}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  option: { alignItems: 'flex-start' },
  // Aligns the button with the field below the label.
  removeButton: { marginRight: -10, marginTop: 22 },
})
