import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import type { Scout } from '../../generated/api'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { updateScouts } from '../../redux/scouts/scoutThunks'
import { toastShown } from '../../redux/toast/toastSlice'
import { formatDenIds } from '../dens/denDisplay'
import { useBackPress } from '../hooks/useBackPress'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import ButtonIcon from '../kit/ButtonIcon'
import Row from '../kit/Row'
import { useShowSheet } from '../sheets/useShowSheet'
import ButtonArchive from './ButtonArchive'
import ModalMoveScouts from './ModalMoveScouts'
import { useDeleteScouts } from './useDeleteScouts'

type Props = { onClose: () => void; scouts: readonly Scout[] }

/** The footer buttons that act on the selected scouts. */
export default function BarScoutActions(props: Props): React.ReactElement {
  const { onClose, scouts } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const today = useToday()
  const showSheet = useShowSheet()
  const deleteScouts = useDeleteScouts()
  useBackPress(onClose)

  async function moveSelection(): Promise<void> {
    const denId = await showSheet<string>((close) => (
      <ModalMoveScouts onClose={close} scoutCount={scouts.length} />
    ))
    if (denId) {
      const den = formatDenIds(selectDenDirectory(store.getState()), [denId], today)
      dispatch(updateScouts(scouts.map((scout) => ({ scout, values: { denId } }))))
      dispatch(toastShown(t('scouts.move.moved', { count: scouts.length, den })))
      onClose()
    }
  }

  async function deleteSelection(): Promise<void> {
    if (await deleteScouts(scouts)) {
      onClose()
    }
  }

  return (
    <>
      <Row>
        <ButtonIcon
          color="danger"
          icon={Trash2}
          isDisabled={scouts.length === 0}
          label={t('common.delete')}
          onPress={deleteSelection}
        />
      </Row>
      <ButtonArchive onDone={onClose} scouts={scouts} />
      <ButtonAction
        flexGrow
        isDisabled={scouts.length === 0}
        label={t('scouts.move.title')}
        onPress={moveSelection}
      />
    </>
  )
}
