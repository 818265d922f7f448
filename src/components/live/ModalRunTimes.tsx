import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { correctRun, findEndError, type RunCorrection } from '../../domain/live/ending'
import { type FinishedRun, getActualMinutes } from '../../domain/live/summary'
import { buildUpdate } from '../../domain/records/changes'
import { useAppDispatch } from '../../redux/hooks'
import { saveChanges } from '../../redux/planning/planningThunks'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import FieldBlockMinutes from './FieldBlockMinutes'
import InputTimestamp from './InputTimestamp'

type Props = { onClose: () => void; run: FinishedRun }

/** Corrects a finished run's start, end and block times. */
export default function ModalRunTimes(props: Props): React.ReactElement {
  const { onClose, run } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { control, formState, handleSubmit } = useForm<RunCorrection>({
    defaultValues: {
      blockMinutes: run.blocks.map(getActualMinutes),
      endedAt: run.endedAt,
      startedAt: run.startedAt,
    },
  })
  const start = useController({ control, name: 'startedAt' }).field
  const end = useController({ control, name: 'endedAt' }).field
  // The saved end is valid even if the runner's clock was ahead of this phone's.
  const latestEnd = Math.max(Date.now(), Date.parse(run.endedAt))
  const error = findEndError({ endedAt: end.value, startedAt: start.value }, latestEnd)

  const submitForm = handleSubmit((correction) => {
    dispatch(saveChanges([buildUpdate('meetingRun', run, correctRun(run, correction))]))
    onClose()
  })

  return (
    <ModalForm
      footer={
        <ButtonAction
          isDisabled={error !== undefined}
          label={t('common.save')}
          onPress={submitForm}
        />
      }
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('live.times.title')}>
      <InputTimestamp
        dateLabel={t('live.times.startDate')}
        onChange={start.onChange}
        timeLabel={t('live.times.startTime')}
        value={start.value}
      />
      <InputTimestamp
        dateLabel={t('live.times.endDate')}
        error={error && t(`live.times.${error}`)}
        onChange={end.onChange}
        timeLabel={t('live.times.endTime')}
        value={end.value}
      />
      <AppText color="textMuted" variant="detail">
        {t('live.times.blocksHint')}
      </AppText>
      {run.blocks.map((block, index) => (
        <FieldBlockMinutes block={block} control={control} index={index} key={block.id} />
      ))}
    </ModalForm>
  )
}
