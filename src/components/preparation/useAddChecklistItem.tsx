import { useTranslation } from 'react-i18next'

import { MAX_STEPS_PER_BLOCK, MAX_SUPPLIES_PER_BLOCK } from '../../domain/limits'
import { buildUpdate } from '../../domain/records/changes'
import type { Block, PreparationStep, Supply } from '../../generated/api'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectMeetingBlocks } from '../../redux/meetings/meetingSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { saveChanges } from '../../redux/planning/planningThunks'
import { toastShown } from '../../redux/toast/toastSlice'
import { BLOCK_TYPE_STYLES } from '../blocks/blockTypeStyles'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalStep from './ModalStep'
import ModalSupply from './ModalSupply'

const LIMITS = { preparation: MAX_STEPS_PER_BLOCK, supplies: MAX_SUPPLIES_PER_BLOCK }

/** Each function asks which block the item is for, and then for the item. */
export function useAddChecklistItem(
  meetingId: string,
): Record<'addStep' | 'addSupply', () => void> {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showActions = useShowActions()
  const showSheet = useShowSheet()

  function chooseBlock(field: keyof typeof LIMITS, onChoose: (block: Block) => void): void {
    const blocks = selectMeetingBlocks(store.getState(), meetingId)
    if (blocks.length === 0) {
      dispatch(toastShown(t('preparation.needsBlock')))
      return
    }
    const actions = blocks.map((block) => {
      const isFull = block[field].length >= LIMITS[field]
      return {
        ...BLOCK_TYPE_STYLES[block.type],
        detail: isFull ? t(`preparation.limits.${field}`, { limit: LIMITS[field] }) : undefined,
        isDisabled: isFull,
        label: block.title,
        onPress: () => onChoose(block),
      }
    })
    showActions(t('preparation.chooseBlock'), actions)
  }

  /** Extends the latest version, which keeps what another leader added while the form was open. */
  function extendBlock(shownBlock: Block, getValues: (block: Block) => Partial<Block>): void {
    const block = selectRecord(store.getState(), 'block', shownBlock.id) ?? shownBlock
    dispatch(saveChanges([buildUpdate('block', block, getValues(block))]))
  }

  async function askForSupply(block: Block): Promise<void> {
    const supply = await showSheet<Supply>((close) => <ModalSupply onClose={close} />)
    if (supply) {
      extendBlock(block, ({ supplies }) => ({ supplies: [...supplies, supply] }))
    }
  }

  async function askForStep(block: Block): Promise<void> {
    const step = await showSheet<PreparationStep>((close) => <ModalStep onClose={close} />)
    if (step) {
      extendBlock(block, ({ preparation }) => ({ preparation: [...preparation, step] }))
    }
  }

  return {
    addStep: () => chooseBlock('preparation', askForStep),
    addSupply: () => chooseBlock('supplies', askForSupply),
  }
}
