import { useTranslation } from 'react-i18next'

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
  const selectedIds = new Set(value)
  const denShortcuts = listActiveDens(directory, today).map((den) => ({
    label: formatDen(den),
    members: contacts.filter(({ denIds, ledDenIds }) => [...denIds, ...ledDenIds].includes(den.id)),
  }))
  const leaders = contacts.filter(({ role }) => role !== 'parent')
  const shortcuts = [
    ...denShortcuts,
    { label: t('chat.contacts.leaders'), members: leaders },
  ].filter(({ members }) => members.length > 0)

  function areSelected(members: Contact[]): boolean {
    return members.every(({ id }) => selectedIds.has(id))
  }

  function toggleMembers(members: Contact[]): void {
    const memberIds = new Set(members.map(({ id }) => id))
    const otherIds = value.filter((id) => !memberIds.has(id))
    onChange(areSelected(members) ? otherIds : [...otherIds, ...memberIds])
  }

  if (shortcuts.length === 0) {
    return null
  }
  return (
    <FormField label={t('chat.group.shortcuts')}>
      <ChipRow>
        {shortcuts.map(({ label, members }, index) => (
          <Chip
            isSelected={areSelected(members)}
            key={index}
            label={label}
            onPress={() => toggleMembers(members)}
            role="checkbox"
          />
        ))}
      </ChipRow>
    </FormField>
  )
}
