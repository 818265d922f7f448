import { useController, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { inferBlockType, isBlockKind, type LibraryItem } from '../../domain/library/items'
import {
  MAX_LIBRARY_BODY_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SUMMARY_LENGTH,
  MAX_SUPPLIES_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../domain/limits'
import { isValidBlockMinutes } from '../../domain/meetings/blocks'
import { joinDetails, splitLines } from '../../domain/text'
import { useAppDispatch } from '../../redux/hooks'
import { saveOwnItem } from '../../redux/library/libraryThunks'
import FieldText from '../forms/FieldText'
import InputMinutes from '../forms/InputMinutes'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'
import { formatDuration } from '../kit/formatDuration'
import InputBlockDetails from '../preparation/InputBlockDetails'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'
import InputTags from './InputTags'

type Props = { item: LibraryItem; onClose: CloseSheet<boolean>; submitLabel?: string }

/** Saves the item as an own item, and closes with true. */
export default function ModalItemForm(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const { item, onClose, submitLabel = t('common.save') } = props
  const { kind } = item
  const dispatch = useAppDispatch()
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { ...item, supplies: item.supplies.join('\n') },
  })
  const blocks = useWatch({ control, name: 'blocks' })
  const tags = useController({ control, name: 'tags' }).field
  const minutes = useController({
    control,
    name: 'minutes',
    rules: { validate: (value) => !isBlockKind(kind) || isValidBlockMinutes(value ?? NaN) },
  }).field

  const submitForm = handleSubmit((values) => {
    const editedItem = {
      ...values,
      title: values.title.trim(),
      summary: values.summary.trim(),
      blockType: inferBlockType(kind, values.tags),
      supplies: splitLines(values.supplies),
      body: values.body.trim(),
      blocks: values.blocks.map((block) => ({ ...block, title: block.title.trim() })),
    }
    dispatch(saveOwnItem(editedItem, item))
    onClose(true)
  })

  return (
    <ModalForm
      footer={<ButtonAction label={submitLabel} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t(`library.form.titles.${kind}`)}>
      {kind === 'plan' && <BannerNotice message={t('library.form.planPrivacy')} tone="primary" />}
      <FieldText
        autoCapitalize="words"
        control={control}
        label={t('common.title')}
        maxLength={MAX_TITLE_LENGTH}
        name="title"
        requiredMessage={t('library.form.titleRequired')}
        returnKeyType="done"
      />
      <FieldText
        control={control}
        label={t('library.form.summary')}
        maxLength={MAX_SUMMARY_LENGTH}
        name="summary"
        placeholder={t('library.form.summaryPlaceholder')}
        returnKeyType="done"
      />
      <InputTags kind={kind} onChange={tags.onChange} value={tags.value} />
      {isBlockKind(kind) && (
        <InputMinutes onChange={minutes.onChange} value={minutes.value ?? NaN} />
      )}
      <FieldText
        control={control}
        hint={t(kind === 'ceremony' ? 'library.form.scriptHint' : 'library.form.stepsHint')}
        label={t(`library.bodyLabels.${kind}`)}
        maxLength={MAX_LIBRARY_BODY_LENGTH}
        multiline
        name="body"
        requiredMessage={kind === 'plan' ? undefined : t('library.form.bodyRequired')}
        style={kind !== 'plan' && styles.body}
      />
      <FieldText
        control={control}
        label={t('library.form.supplies')}
        maxLength={MAX_SUPPLIES_LENGTH}
        multiline
        name="supplies"
      />
      {blocks.map((block, index) => (
        <Column gap={8} key={index} style={styles.block}>
          <FieldText
            autoCapitalize="words"
            control={control}
            label={joinDetails(
              t('library.form.blockTitle', { number: index + 1 }),
              formatDuration(block.minutes),
            )}
            maxLength={MAX_TITLE_LENGTH}
            name={`blocks.${index}.title`}
            requiredMessage={t('library.form.titleRequired')}
          />
          <FieldText
            control={control}
            label={t('library.form.blockInstructions', { number: index + 1 })}
            maxLength={MAX_NOTES_LENGTH}
            multiline
            name={`blocks.${index}.notes`}
            scrollEnabled
            style={styles.instructions}
          />
          <InputBlockDetails
            onChange={(field, items) =>
              setValue(`blocks.${index}`, { ...block, [field]: items }, { shouldDirty: true })
            }
            value={block}
          />
        </Column>
      ))}
    </ModalForm>
  )
}

const styles = StyleSheet.create({
  block: { marginTop: 8 },
  body: { minHeight: 160 },
  instructions: { maxHeight: 200 },
})
