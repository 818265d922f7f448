import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { RunCorrection } from '../../domain/live/ending'
import type { RunBlock } from '../../generated/api'
import InputStepper from '../forms/InputStepper'
import { formatDuration } from '../kit/formatDuration'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'

const MAX_MINUTES = 999

type Props = { block: RunBlock; control: Control<RunCorrection>; index: number }

/** The actual minutes of one block of a run. */
export default function FieldBlockMinutes(props: Props): React.ReactElement {
  const { block, control, index } = props
  const { t } = useTranslation()
  const { field } = useController({ control, name: `blockMinutes.${index}` })
  return (
    <Row>
      <TextPair
        detail={
          field.value > 0
            ? t('live.summary.planned', { duration: formatDuration(block.minutes) })
            : t('live.skipped')
        }
        title={block.title}
        trailing={
          <InputStepper
            label={t('live.times.blockMinutes', { title: block.title })}
            max={MAX_MINUTES}
            min={0}
            onChange={(minutes) => field.onChange(minutes > 0 ? minutes : 0)}
            value={field.value}
          />
        }
      />
    </Row>
  )
}
