import { useCallback } from 'react'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { ClockTime } from '../../domain/time/localTime'
import type { Block } from '../../generated/api'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalBlock from './ModalBlock'
import ModalBlockScript from './ModalBlockScript'
import RowBlockActions from './RowBlockActions'

type BlockOpeners = {
  /** Opens a block for reading, or its form if it has no script. */
  openBlock: (block: Block, startTime: ClockTime) => void
  /** Without `block`, the form adds one. */
  openBlockForm: (block?: Block) => void
}

export function useOpenBlock(meeting: ResolvedMeeting): BlockOpeners {
  const showSheet = useShowSheet()

  const openBlockForm = useCallback(
    (block?: Block) =>
      showSheet((close) => <ModalBlock block={block} meeting={meeting} onClose={close} />),
    [meeting, showSheet],
  )

  const openBlock = useCallback(
    async (block: Block, startTime: ClockTime) => {
      const blockToEdit =
        block.notes.trim() === ''
          ? block
          : await showSheet<Block>((close) => (
              <ModalBlockScript
                blockId={block.id}
                footer={<RowBlockActions blockId={block.id} onEdit={close} />}
                onClose={close}
                startTime={startTime}
              />
            ))
      if (blockToEdit) {
        await openBlockForm(blockToEdit)
      }
    },
    [openBlockForm, showSheet],
  )

  return { openBlock, openBlockForm }
}
