import BookOpen from 'lucide-react-native/icons/book-open'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits'
import {
  type BlockDraft,
  isValidBlockMinutes,
  NO_BLOCK_DETAILS,
} from '../../domain/meetings/blocks'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { calculateEndTime } from '../../domain/meetings/schedule'
import { buildUpdate } from '../../domain/records/changes'
import type { Block } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectKnownPresenters } from '../../redux/meetings/meetingSelectors'
import { appendBlocks } from '../../redux/meetings/meetingThunks'
import { deleteWithUndo, saveChanges } from '../../redux/planning/planningThunks'
import FieldText from '../forms/FieldText'
import InputMinutes from '../forms/InputMinutes'
import InputSuggested from '../forms/InputSuggested'
import { useClockFormat } from '../hooks/useClockFormat'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import { usePickLibraryBlock } from '../library/usePickLibraryBlock'
import InputBlockDetails from '../preparation/InputBlockDetails'
import ModalForm from '../sheets/ModalForm'
import InputBlockType from './InputBlockType'
import { useMeetingBlocks } from './useMeetingBlocks'

const MAX_SUGGESTED_PRESENTERS = 6
const NEW_BLOCK: Required<BlockDraft> = {
  type: 'activity',
  title: '',
  minutes: 10,
  presenter: '',
  notes: '',
  libraryItemId: null,
  ...NO_BLOCK_DETAILS,
}

/** Without `block`, the sheet adds a block to the end of `meeting`. */
type Props = { block?: Block; meeting: ResolvedMeeting; onClose: () => void }

export default function ModalBlock(props: Props): React.ReactElement {
  const { block, meeting, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { formatTime } = useClockFormat()
  const pickLibraryBlock = usePickLibraryBlock()
  const presenters = useAppSelector(selectKnownPresenters)
  const otherBlocks = useMeetingBlocks(meeting.id).filter(({ id }) => id !== block?.id)
  const { control, formState, getValues, handleSubmit, reset } = useForm<Required<BlockDraft>>({
    defaultValues: block ?? NEW_BLOCK,
  })
  const type = useController({ control, name: 'type' }).field
  const presenter = useController({ control, name: 'presenter' }).field
  const details = {
    preparation: useController({ control, name: 'preparation' }).field,
    requirements: useController({ control, name: 'requirements' }).field,
    supplies: useController({ control, name: 'supplies' }).field,
  }
  const minutes = useController({
    control,
    name: 'minutes',
    rules: { validate: isValidBlockMinutes },
  }).field
  const endTime = calculateEndTime(meeting.startTime, [
    ...otherBlocks,
    { minutes: minutes.value || 0 },
  ])
  const typeName = t(`meetings.blockTypes.${type.value}`)

  const submitForm = handleSubmit((formValues) => {
    const values = {
      ...formValues,
      title: formValues.title.trim() || typeName,
      presenter: formValues.presenter.trim(),
    }
    if (block) {
      dispatch(saveChanges([buildUpdate('block', block, values)]))
      onClose()
    } else if (dispatch(appendBlocks(meeting.id, [values]))) {
      onClose()
    }
  })

  async function fillFromLibrary(): Promise<void> {
    const libraryBlock = await pickLibraryBlock(getValues())
    if (libraryBlock) {
      reset({ ...getValues(), ...libraryBlock }, { keepDefaultValues: true })
    }
  }

  function deleteBlock(deletedBlock: Block): void {
    dispatch(deleteWithUndo('block', [deletedBlock], t('meetings.block.deleted')))
    onClose()
  }

  return (
    <ModalForm
      action={
        block ? (
          <ButtonLink
            color="danger"
            icon={Trash2}
            label={t('common.delete')}
            onPress={() => deleteBlock(block)}
          />
        ) : (
          <ButtonLink icon={BookOpen} label={t('library.fromLibrary')} onPress={fillFromLibrary} />
        )
      }
      footer={
        <ButtonAction
          label={t(block ? 'common.save' : 'meetings.block.add')}
          onPress={submitForm}
        />
      }
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t(block ? 'meetings.block.editTitle' : 'meetings.block.addTitle')}>
      <FieldText
        autoCapitalize="words"
        control={control}
        label={t('common.title')}
        maxLength={MAX_TITLE_LENGTH}
        name="title"
        placeholder={typeName}
        returnKeyType="done"
      />
      <InputMinutes
        hint={t('meetings.block.wouldEnd', { time: formatTime(endTime) })}
        onChange={minutes.onChange}
        value={minutes.value}
      />
      <FieldText
        control={control}
        isLeadersOnly
        label={t('common.notes')}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        name="notes"
        placeholder={t('meetings.block.notesPlaceholder')}
      />
      <InputBlockType onChange={type.onChange} value={type.value} />
      <InputSuggested
        label={t('meetings.block.presenter')}
        maxLength={MAX_NAME_LENGTH}
        onChange={presenter.onChange}
        otherLabel={t('common.someoneElse')}
        placeholder={t('meetings.block.presenterPlaceholder')}
        suggestions={presenters.slice(0, MAX_SUGGESTED_PRESENTERS)}
        value={presenter.value}
      />
      <InputBlockDetails
        meeting={meeting}
        onChange={(field, items) => details[field].onChange(items)}
        value={{
          preparation: details.preparation.value,
          requirements: details.requirements.value,
          supplies: details.supplies.value,
        }}
      />
    </ModalForm>
  )
}
