import Plus from 'lucide-react-native/icons/plus'
import Tent from 'lucide-react-native/icons/tent'
import { useTranslation } from 'react-i18next'

import HeroNextCampout from '../../components/campouts/HeroNextCampout'
import RowCampoutEntry from '../../components/campouts/RowCampoutEntry'
import { useNewCampout } from '../../components/campouts/useNewCampout'
import { useToday } from '../../components/hooks/useToday'
import ButtonAction from '../../components/kit/ButtonAction'
import ButtonIcon from '../../components/kit/ButtonIcon'
import ListGrouped from '../../components/kit/ListGrouped'
import PullToRefresh from '../../components/kit/PullToRefresh'
import StateLoading from '../../components/kit/StateLoading'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import { useIsDownloadingPack } from '../../components/sync/useIsDownloadingPack'
import {
  selectCampoutCandidates,
  selectCampoutEntries,
} from '../../redux/campouts/campoutSelectors'
import { useAppSelector } from '../../redux/hooks'

export default function Campouts(): React.ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const plannedEntries = useAppSelector(selectCampoutEntries)
  const candidates = useAppSelector((state) => selectCampoutCandidates(state, today))
  const isLoading = useIsDownloadingPack()
  const newAction = {
    icon: Plus,
    label: t('campouts.create.title'),
    onPress: useNewCampout(candidates),
  }
  const upcomingEntries = plannedEntries.filter(({ lastDate }) => lastDate >= today)
  const nextEntry = upcomingEntries.find(({ isCanceled }) => !isCanceled)
  const groups = [
    { key: 'upcoming', data: upcomingEntries.filter((entry) => entry !== nextEntry) },
    { key: 'unplanned', data: candidates.filter(({ type }) => type === 'campout') },
    { key: 'past', data: plannedEntries.filter(({ lastDate }) => lastDate < today).reverse() },
  ] as const
  const emptyState = isLoading ? (
    <StateLoading />
  ) : (
    <StateMessage
      icon={Tent}
      message={t('campouts.empty.message')}
      title={t('campouts.empty.title')}
      tone="success">
      <ButtonAction label={t('campouts.empty.action')} onPress={newAction.onPress} />
    </StateMessage>
  )
  return (
    <ScreenLayout
      actions={<ButtonIcon {...newAction} />}
      hasHero={nextEntry !== undefined}
      title={t('campouts.title')}>
      <ListGrouped
        ListEmptyComponent={nextEntry ? undefined : emptyState}
        ListHeaderComponent={nextEntry && <HeroNextCampout entry={nextEntry} />}
        groups={groups.map((group) => ({ ...group, title: t(`campouts.groups.${group.key}`) }))}
        keyExtractor={({ id }) => id}
        refreshControl={<PullToRefresh />}
        renderRow={(entry) => <RowCampoutEntry entry={entry} />}
      />
    </ScreenLayout>
  )
}
