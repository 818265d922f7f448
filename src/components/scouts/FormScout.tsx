import { useState } from 'react'
import { useController, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { MAX_FIRST_NAME_LENGTH } from '../../domain/limits'
import { getInitial } from '../../domain/scouts/names'
import type { ScoutDraft } from '../../domain/scouts/roster'
import { TYPOGRAPHY } from '../../global/theme/typography'
import InputDens from '../dens/InputDens'
import { useFormatDens } from '../dens/useFormatDens'
import FieldText from '../forms/FieldText'
import InputText from '../forms/InputText'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'

const INITIAL_WIDTH = 64
const MIN_NAME_WIDTH = 88
const LABEL_GAP = 4

type Props = {
  /** Shown at the end of the row of name fields, or below it on a narrow screen. */
  button?: React.ReactElement
  /** Shows an initial den as one line, until the user asks to change it. */
  collapsesDen?: boolean
  form: UseFormReturn<ScoutDraft>
  onSubmit: () => void
}

/** The return key moves from the first name to the initial, then submits with the keyboard open. */
export default function FormScout(props: Props): React.ReactElement {
  const { button, collapsesDen, form, onSubmit } = props
  const { control, setFocus } = form
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const isNarrowScreen = useIsNarrowScreen()
  const denId = useController({ control, name: 'denId' }).field
  const formatDens = useFormatDens()
  const [collapsedDenId, setCollapsedDenId] = useState(collapsesDen ? denId.value : null)
  const initial = useController({
    control,
    name: 'lastInitial',
    rules: { validate: (text) => getInitial(text) !== '' || t('scouts.form.initialRequired') },
  })
  const labelHeight = TYPOGRAPHY.label.lineHeight * fontScale + LABEL_GAP
  return (
    <>
      <Row flexWrap style={styles.nameRow}>
        <View style={[styles.firstName, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <FieldText
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            control={control}
            label={t('scouts.form.firstName')}
            maxLength={MAX_FIRST_NAME_LENGTH}
            name="firstName"
            onSubmitEditing={() => setFocus('lastInitial')}
            requiredMessage={t('scouts.form.firstNameRequired')}
            returnKeyType="next"
            submitBehavior="submit"
          />
        </View>
        <View style={{ width: INITIAL_WIDTH * fontScale }}>
          {/* No maxLength: input methods compose one letter from several keystrokes. */}
          <InputText
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            error={initial.fieldState.error?.message}
            label={t('scouts.form.initial')}
            onChangeText={initial.field.onChange}
            onSubmitEditing={() => onSubmit()}
            ref={initial.field.ref}
            returnKeyType="done"
            selectTextOnFocus
            submitBehavior="submit"
            value={initial.field.value}
          />
        </View>
        {button && (
          <View style={isNarrowScreen ? styles.wideButton : { marginTop: labelHeight }}>
            {button}
          </View>
        )}
      </Row>
      {collapsedDenId ? (
        <Row justifyContent="space-between">
          <AppText color="textMuted" style={layoutStyles.shrink} variant="detail">
            {t('scouts.form.addingTo', { den: formatDens([collapsedDenId]) })}
          </AppText>
          <ButtonLink label={t('scouts.form.changeDen')} onPress={() => setCollapsedDenId(null)} />
        </Row>
      ) : (
        <InputDens
          isSingle
          label={t('scouts.form.den')}
          onChange={([chosenId = null]) => denId.onChange(chosenId)}
          value={denId.value ? [denId.value] : []}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  firstName: { flexGrow: 1, maxWidth: '100%' },
  nameRow: { alignItems: 'flex-start' },
  wideButton: { width: '100%' },
})
