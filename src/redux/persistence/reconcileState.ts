/** Gives each slice or top-level field that `storedState` lacks its value in `initialState`. */
export function reconcileState<State extends object>(
  storedState: object,
  initialState: State,
): State {
  const storedSlices = new Map(Object.entries(storedState))
  const slices = Object.entries(initialState).map(([name, initialSlice]) => [
    name,
    storedSlices.has(name) ? { ...initialSlice, ...storedSlices.get(name) } : initialSlice,
  ])
  return Object.fromEntries(slices)
}
