import { useAppDispatch } from '../../redux/hooks'
import type { AppThunk } from '../../redux/types'
import type { Question } from '../sheets/ModalQuestion'
import { useConfirm } from '../sheets/useConfirm'
import { useAccountGate } from './useAccountGate'

type ConfirmRequest = (
  request: AppThunk<Promise<void>>,
  question: Omit<Question, 'onConfirm'>,
) => Promise<boolean | undefined>

/** Passes the account gate, asks `question` and dispatches `request`. True if it succeeded. */
export function useConfirmRequest(): ConfirmRequest {
  const dispatch = useAppDispatch()
  const { requireAdult } = useAccountGate()
  const confirm = useConfirm()
  return async (request, question) =>
    (await requireAdult()) && confirm({ ...question, onConfirm: () => dispatch(request) })
}
