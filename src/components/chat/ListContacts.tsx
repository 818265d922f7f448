import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import { matchesQuery } from '../../domain/text'
import type { Contact } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { useListCurrentDenIds } from '../dens/useListCurrentDenIds'
import InputSearch from '../forms/InputSearch'
import type { Query } from '../hooks/useQuery'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'
import ListGrouped from '../kit/ListGrouped'
import StateLoading from '../kit/StateLoading'
import StateMessage from '../kit/StateMessage'
import StateNoResults from '../kit/StateNoResults'
import { useFormatContactDetail } from './useFormatContactDetail'

const MIN_SEARCHABLE_COUNT = 8
const GROUP_KEYS = ['ownDenLeaders', 'leaders', 'parents'] as const

type Props = {
  header: React.ReactNode
  renderRow: (contact: Contact) => React.ReactElement
  request: Query<Contact[]>
}

export default function ListContacts(props: Props): React.ReactElement {
  const { header, renderRow, request } = props
  const { data: contacts = [], errorMessage, reload } = request
  const { t } = useTranslation()
  const formatContactDetail = useFormatContactDetail()
  const listCurrentDenIds = useListCurrentDenIds()
  const ownDens = useAppSelector(selectActiveMembership)?.dens ?? []
  const ownDenIds = listCurrentDenIds(listHouseholdDenIds(ownDens))
  const [query, setQuery] = useState('')
  const matches = contacts.filter((contact) =>
    matchesQuery(`${contact.displayName} ${formatContactDetail(contact)}`, query),
  )

  function getGroupKey({ ledDenIds, role }: Contact): (typeof GROUP_KEYS)[number] {
    if (role === 'parent') {
      return 'parents'
    }
    return ownDenIds.some((denId) => ledDenIds.includes(denId)) ? 'ownDenLeaders' : 'leaders'
  }

  function renderEmptyState(): React.ReactElement {
    if (contacts.length > 0) {
      return <StateNoResults query={query} />
    }
    if (errorMessage) {
      return (
        <StateMessage
          icon={CircleAlert}
          message={errorMessage}
          title={t('chat.contacts.failed')}
          tone="danger">
          <ButtonAction label={t('common.tryAgain')} onPress={reload} variant="tonal" />
        </StateMessage>
      )
    }
    return request.data ? (
      <StateMessage {...t('chat.contacts.empty', { returnObjects: true })} icon={Users} />
    ) : (
      <StateLoading />
    )
  }

  return (
    <ListGrouped
      ListHeaderComponent={
        <Column>
          {header}
          {contacts.length >= MIN_SEARCHABLE_COUNT && (
            <InputSearch label={t('chat.contacts.search')} onChange={setQuery} value={query} />
          )}
          {matches.length === 0 && renderEmptyState()}
        </Column>
      }
      groups={GROUP_KEYS.map((key) => ({
        data: matches.filter((contact) => getGroupKey(contact) === key),
        key,
        title: t(`chat.contacts.${key}`),
      }))}
      keyExtractor={({ id }) => id}
      renderRow={renderRow}
    />
  )
}
