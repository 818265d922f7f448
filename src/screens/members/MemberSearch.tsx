import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import InputSearch from '../../components/forms/InputSearch'
import ListGap from '../../components/kit/ListGap'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ListMembers from '../../components/members/ListMembers'
import ScreenPackMissing from '../../components/packs/ScreenPackMissing'
import { useAppSelector } from '../../redux/hooks'
import { selectMembership } from '../../redux/packs/packSelectors'

type Props = StaticScreenProps<{ packId: string }>

export default function MemberSearch(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const membership = useAppSelector((state) => selectMembership(state, props.route.params.packId))
  const [query, setQuery] = useState('')
  if (!membership) {
    return <ScreenPackMissing />
  }
  const header = (
    <>
      <InputSearch autoFocus label={t('members.searchLabel')} onChange={setQuery} value={query} />
      <ListGap />
    </>
  )
  return (
    <ScreenLayout offlineMessage={t('members.offline')} title={t('members.title')}>
      <ListMembers header={header} membership={membership} query={query} />
    </ScreenLayout>
  )
}
