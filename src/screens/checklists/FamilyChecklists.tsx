import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useTranslation } from 'react-i18next'

import RowHandIn from '../../components/checklists/RowHandIn'
import { useCurrentChecklists } from '../../components/checklists/useCurrentChecklists'
import ButtonLink from '../../components/kit/ButtonLink'
import ListGrouped from '../../components/kit/ListGrouped'
import PullToRefresh from '../../components/kit/PullToRefresh'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import { selectFamilyChecklists } from '../../redux/checklists/familyChecklistSelectors'
import { selectFeedEvent } from '../../redux/feeds/feedSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'

/** A reminder passes `checklistId`, which is listed first, even if its event is over. */
type Props = StaticScreenProps<{ checklistId?: string }>

export default function FamilyChecklists(props: Props): React.ReactElement {
  const { checklistId } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const allChecklists = useShallowSelector(selectFamilyChecklists)
  const target = allChecklists.find(({ id }) => id === checklistId)
  const targetEvent = useAppSelector((state) => selectFeedEvent(state, target?.eventId ?? ''))
  const checklists = [
    ...(target ? [{ ...target, title: targetEvent?.title ?? target.title }] : []),
    ...useCurrentChecklists(allChecklists).filter(({ id }) => id !== checklistId),
  ]
  const groups = checklists.map(({ eventId, id, items, title }) => ({
    action: eventId && (
      <ButtonLink
        label={t('checklists.family.openEvent')}
        onPress={() => navigation.navigate('EventDetail', { eventId })}
      />
    ),
    data: items,
    key: id,
    title,
  }))
  return (
    <ScreenLayout title={t('checklists.family.menuTitle')}>
      <ListGrouped
        ListEmptyComponent={
          <StateMessage
            icon={ListChecks}
            message={t('checklists.family.emptyMessage')}
            title={t('checklists.family.emptyTitle')}
          />
        }
        groups={groups}
        refreshControl={<PullToRefresh />}
        renderRow={(item) => <RowHandIn item={item} />}
      />
    </ScreenLayout>
  )
}
