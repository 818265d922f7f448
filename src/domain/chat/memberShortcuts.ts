/** A den, or all leaders. */
export type Shortcut = { key: string; userIds: string[] }

export type ShortcutSelection = {
  userIds: string[]
  shortcuts: Shortcut[]
  /** The ids that a shortcut selected. The others were in the group, or were checked one by one. */
  addedUserIds: string[]
}

export function isShortcutSelected(selection: ShortcutSelection, shortcut: Shortcut): boolean {
  return (
    selection.shortcuts.some(({ key }) => key === shortcut.key) &&
    shortcut.userIds.every((id) => selection.userIds.includes(id))
  )
}

/** Clearing a shortcut removes only those whom it added and no other selected shortcut covers. */
export function toggleShortcut(
  selection: ShortcutSelection,
  shortcut: Shortcut,
): ShortcutSelection {
  const { addedUserIds, userIds } = selection
  const otherShortcuts = selection.shortcuts.filter(({ key }) => key !== shortcut.key)
  if (!isShortcutSelected(selection, shortcut)) {
    const newIds = shortcut.userIds.filter((id) => !userIds.includes(id))
    return {
      userIds: [...userIds, ...newIds],
      shortcuts: [...otherShortcuts, shortcut],
      addedUserIds: [...addedUserIds, ...newIds],
    }
  }
  const coveredIds = new Set(otherShortcuts.flatMap((other) => other.userIds))
  return {
    userIds: userIds.filter((id) => coveredIds.has(id) || !addedUserIds.includes(id)),
    shortcuts: otherShortcuts,
    addedUserIds: addedUserIds.filter((id) => coveredIds.has(id)),
  }
}
