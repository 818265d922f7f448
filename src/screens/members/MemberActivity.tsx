import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ScreenLayout from '../../components/layout/ScreenLayout'
import ListMemberActivity from '../../components/members/ListMemberActivity'
import ScreenPackMissing from '../../components/packs/ScreenPackMissing'
import { useAppSelector } from '../../redux/hooks'
import { selectMembership } from '../../redux/packs/packSelectors'

type Props = StaticScreenProps<{ packId: string }>

export default function MemberActivity(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const membership = useAppSelector((state) => selectMembership(state, props.route.params.packId))
  if (!membership) {
    return <ScreenPackMissing />
  }
  return (
    <ScreenLayout offlineMessage={t('members.offline')} title={t('members.activity.title')}>
      <ListMemberActivity membership={membership} />
    </ScreenLayout>
  )
}
