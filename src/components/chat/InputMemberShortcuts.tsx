import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  isShortcutSelected,
  type Shortcut,
  type ShortcutSelection,
  toggleShortcut,
} from '../../domain/chat/memberShortcuts'
import { listActiveDens } from '../../domain/dens/denDirectory'
import type { Contact } from '../../generated/api'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { formatDen } from '../dens/denDisplay'
import FormField from '../forms/FormField'
import { useToday } from '../hooks/useToday'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'

type Props = { contacts: Contact[]; onChange: (userIds: string[]) => void; value: string[] }

/** Chips that select or clear a whole den, or all leaders. */
export default function InputMemberShortcuts(props: Props): React.ReactElement | null {
  const { contacts, onChange, value } = props
  const { t } = useTranslation()
  const today = useToday()
  const directory = useAppSelector(selectDenDirectory)
  const [history, setHistory] = useState<Omit<ShortcutSelection, 'userIds'>>({
    addedUserIds: [],
    shortcuts: [],
  })
  const selection = { ...history, userIds: value }
  const listUserIds = (predicate: (contact: Contact) => boolean): string[] =>
    contacts.filter(predicate).map(({ id }) => id)
  const shortcuts = [
    ...listActiveDens(directory, today).map((den) => ({
      key: den.id,
      label: formatDen(den),
      userIds: listUserIds(({ denIds, ledDenIds }) => [...denIds, ...ledDenIds].includes(den.id)),
    })),
    {
      key: 'leaders',
      label: t('chat.contacts.leaders'),
      userIds: listUserIds(({ role }) => role !== 'parent'),
    },
  ].filter(({ userIds }) => userIds.length > 0)

  function pressShortcut(shortcut: Shortcut): void {
    const { userIds, ...nextHistory } = toggleShortcut(selection, shortcut)
    setHistory(nextHistory)
    onChange(userIds)
  }

  if (shortcuts.length === 0) {
    return null
  }
  return (
    <FormField label={t('chat.group.shortcuts')}>
      <ChipRow>
        {shortcuts.map((shortcut) => (
          <Chip
            isSelected={isShortcutSelected(selection, shortcut)}
            key={shortcut.key}
            label={shortcut.label}
            onPress={() => pressShortcut(shortcut)}
            role="checkbox"
          />
        ))}
      </ChipRow>
    </FormField>
  )
}
