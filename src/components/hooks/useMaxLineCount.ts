import { useHasLargeText } from './useHasLargeText'

/** The numberOfLines of a row's title or detail. Large text needs more lines for the same words. */
export function useMaxLineCount(): number {
  return useHasLargeText() ? 6 : 3
}
