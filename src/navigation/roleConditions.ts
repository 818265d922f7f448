import { useAppSelector } from '../redux/hooks'
import { selectIsParent } from '../redux/packs/packSelectors'

export function useIsParent(): boolean {
  return useAppSelector(selectIsParent)
}

export function useCanPlan(): boolean {
  return !useIsParent()
}
