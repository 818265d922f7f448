import { useCallback, useState } from 'react'

import type { Scout } from '../../generated/api'

export type ScoutSelection = {
  selectedIds: ReadonlySet<string>
  setSelected: (scouts: readonly Scout[], isSelected: boolean) => void
}

export function useScoutSelection(): ScoutSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set())
  const setSelected = useCallback((scouts: readonly Scout[], isSelected: boolean) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds)
      scouts.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)))
      return ids
    })
  }, [])
  return { selectedIds, setSelected }
}
