import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import { useTranslation } from 'react-i18next'

import type { Scout } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { setScoutsArchived } from '../../redux/scouts/scoutThunks'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'

type Props = { onDone: () => void; scouts: readonly Scout[] }

/** Archives `scouts`, or restores them if all are archived. */
export default function ButtonArchive(props: Props): React.ReactElement {
  const { onDone, scouts } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const today = useToday()
  const hasLargeText = useHasLargeText()
  const isNarrowScreen = useIsNarrowScreen()
  const currentScouts = scouts.filter(({ archivedOn }) => archivedOn === null)
  const isRestoring = scouts.length > 0 && currentScouts.length === 0
  const icon = isRestoring ? ArchiveRestore : Archive

  function toggleArchived(): void {
    dispatch(
      isRestoring ? setScoutsArchived(scouts, null) : setScoutsArchived(currentScouts, today),
    )
    onDone()
  }

  return (
    <ButtonAction
      flexGrow={hasLargeText}
      icon={isNarrowScreen ? undefined : icon}
      isDisabled={scouts.length === 0}
      label={t(isRestoring ? 'scouts.archive.restore' : 'scouts.archive.action')}
      onPress={toggleArchived}
      variant="neutral"
    />
  )
}
