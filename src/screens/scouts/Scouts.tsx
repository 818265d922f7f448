import type { StaticScreenProps } from '@react-navigation/native'
import FileUp from 'lucide-react-native/icons/file-up'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useMemo, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { formatDen } from '../../components/dens/denDisplay'
import InputSearch from '../../components/forms/InputSearch'
import { useToday } from '../../components/hooks/useToday'
import ButtonAction from '../../components/kit/ButtonAction'
import ButtonIcon from '../../components/kit/ButtonIcon'
import StateLoading from '../../components/kit/StateLoading'
import StateMessage from '../../components/kit/StateMessage'
import StateNoResults from '../../components/kit/StateNoResults'
import ScreenLayout from '../../components/layout/ScreenLayout'
import BarScoutActions from '../../components/scouts/BarScoutActions'
import CardAddScout from '../../components/scouts/CardAddScout'
import ListScouts from '../../components/scouts/ListScouts'
import { useImportRoster } from '../../components/scouts/useImportRoster'
import { useRosterExitPrompt } from '../../components/scouts/useRosterExitPrompt'
import { useScoutSelection } from '../../components/scouts/useScoutSelection'
import { useIsDownloadingPack } from '../../components/sync/useIsDownloadingPack'
import { formatScoutName } from '../../domain/scouts/names'
import { type RosterScout, type ScoutDraft } from '../../domain/scouts/roster'
import { matchesQuery } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectRoster } from '../../redux/scouts/scoutSelectors'

type Params = {
  /** The den that the form starts with. */
  denId?: string
  /** RosterImport returns with the number of scouts imported since this screen opened. */
  importedCount?: number
}

type Props = StaticScreenProps<Params | undefined>

export default function Scouts(props: Props): React.ReactElement {
  const { denId = null, importedCount = 0 } = props.route.params ?? {}
  const { t } = useTranslation()
  const today = useToday()
  const scouts = useAppSelector((state) => selectRoster(state, today))
  const isLoading = useIsDownloadingPack()
  const form = useForm<ScoutDraft>({
    defaultValues: { firstName: '', lastInitial: '', denId },
  })
  const selection = useScoutSelection()
  const [isSelecting, setIsSelecting] = useState(false)
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null)
  const [addedCount, setAddedCount] = useState(0)
  const importRoster = useImportRoster(importedCount)
  const visibleScouts = useMemo(
    () => (query ? searchScouts(scouts, query) : scouts),
    [query, scouts],
  )
  useRosterExitPrompt(addedCount + importedCount, Boolean(form.formState.dirtyFields.firstName))

  function countAddition(): void {
    setAddedCount((previousCount) => previousCount + 1)
  }

  function endSelection(): void {
    selection.setSelected(scouts, false)
    setIsSelecting(false)
  }

  function renderActions(): React.ReactElement {
    if (isSelecting) {
      return <ButtonIcon icon={X} label={t('scouts.endSelection')} onPress={endSelection} />
    }
    if (query !== null) {
      return <ButtonIcon icon={X} label={t('common.closeSearch')} onPress={() => setQuery(null)} />
    }
    return (
      <>
        {scouts.length > 0 && (
          <ButtonIcon icon={Search} label={t('scouts.search')} onPress={() => setQuery('')} />
        )}
        <ButtonIcon icon={FileUp} label={t('scouts.import.title')} onPress={importRoster} />
      </>
    )
  }

  function renderListHeader(): React.ReactElement | undefined {
    if (query !== null) {
      return <InputSearch autoFocus onChange={setQuery} value={query} />
    }
    return isSelecting ? undefined : <CardAddScout form={form} onAdded={countAddition} />
  }

  const selectedScouts = scouts.filter(({ id }) => selection.selectedIds.has(id))
  const emptyState = query ? (
    <StateNoResults query={query} />
  ) : (
    <StateMessage
      icon={PawPrint}
      isCompact
      message={t('scouts.empty.message')}
      title={t('scouts.empty.title')}>
      <ButtonAction
        icon={FileUp}
        label={t('scouts.empty.import')}
        onPress={importRoster}
        variant="tonal"
      />
    </StateMessage>
  )
  return (
    <ScreenLayout
      actions={renderActions()}
      footer={isSelecting && <BarScoutActions onClose={endSelection} scouts={selectedScouts} />}
      title={
        isSelecting ? t('scouts.selected', { total: selectedScouts.length }) : t('scouts.title')
      }>
      <ListScouts
        emptyState={
          <View style={styles.emptyState}>{isLoading ? <StateLoading /> : emptyState}</View>
        }
        header={renderListHeader()}
        onStartSelection={() => setIsSelecting(true)}
        scouts={visibleScouts}
        selection={isSelecting ? selection : undefined}
      />
    </ScreenLayout>
  )
}

function searchScouts(scouts: readonly RosterScout[], query: string): RosterScout[] {
  return scouts.filter((scout) =>
    matchesQuery(`${formatScoutName(scout)} ${formatDen(scout.den)}`, query),
  )
}

const styles = StyleSheet.create({ emptyState: { flexGrow: 1, paddingTop: 12 } })
