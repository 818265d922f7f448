import Pencil from 'lucide-react-native/icons/pencil'
import Shuffle from 'lucide-react-native/icons/shuffle'
import { useTranslation } from 'react-i18next'

import { buildUpdate } from '../../domain/records/changes'
import type { Block } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { saveWithUndo } from '../../redux/planning/planningThunks'
import ButtonAction from '../kit/ButtonAction'
import Row from '../kit/Row'
import { usePickLibraryBlock } from '../library/usePickLibraryBlock'

type Props = { blockId: string; onEdit: (block: Block) => void }

export default function RowBlockActions(props: Props): React.ReactElement | null {
  const { blockId, onEdit } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const pickLibraryBlock = usePickLibraryBlock()
  const block = useAppSelector((state) => selectRecord(state, 'block', blockId))
  if (!block) {
    return null
  }

  /** Replaces the block's content with a library item's. Its index and presenter stay. */
  async function swapBlock(shownBlock: Block): Promise<void> {
    const content = await pickLibraryBlock({ ...shownBlock, notes: '', title: '' })
    if (content) {
      const message = t('meetings.block.swapped', { title: content.title })
      dispatch(saveWithUndo([buildUpdate('block', shownBlock, content)], message))
    }
  }

  return (
    <Row>
      <ButtonAction
        flexGrow
        icon={Shuffle}
        label={t('meetings.block.swap')}
        onPress={() => swapBlock(block)}
        variant="tonal"
      />
      <ButtonAction
        flexGrow
        icon={Pencil}
        label={t('meetings.block.edit')}
        onPress={() => onEdit(block)}
      />
    </Row>
  )
}
