import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { selectGearSources } from '../../redux/campouts/campoutSelectors'
import { copyGear } from '../../redux/campouts/campoutThunks'
import { useAppDispatch, useShallowSelector } from '../../redux/hooks'
import RowCheckbox from '../kit/RowCheckbox'
import ModalEntryPicker from './ModalEntryPicker'

type Props = { campoutId: string; onClose: () => void }

export default function ModalGearCopy(props: Props): React.ReactElement {
  const { campoutId, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const sources = useShallowSelector((state) => selectGearSources(state, campoutId))
  const [keepsAssignees, setKeepsAssignees] = useState(false)

  function copyAndClose(sourceId?: string): void {
    if (sourceId) {
      dispatch(copyGear({ keepsAssignees, sourceId, targetId: campoutId }))
    }
    onClose()
  }

  return (
    <ModalEntryPicker
      entries={sources}
      header={
        <RowCheckbox
          isChecked={keepsAssignees}
          onChange={setKeepsAssignees}
          title={t('campouts.gear.keepAssignees')}
        />
      }
      onClose={copyAndClose}
      title={t('campouts.gear.copy')}
    />
  )
}
