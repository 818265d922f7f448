import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Membership } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectLocalRecordCount } from '../../redux/planning/planningSelectors'
import SectionDens from '../denOverview/SectionDens'
import CardLinkSuggestion from '../households/CardLinkSuggestion'
import RowUnregisteredHouseholds from '../households/RowUnregisteredHouseholds'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Column from '../kit/Column'
import SectionTitle from '../kit/SectionTitle'
import ListMembers from '../members/ListMembers'
import RowMemberActivity from '../members/RowMemberActivity'
import RowMoveRecords from '../packs/RowMoveRecords'
import CardInvite from './CardInvite'
import HeroPack from './HeroPack'
import RowInviteLinks from './RowInviteLinks'

type Props = { membership: Membership }

/** The Pack tab of a leader or co-leader: the pack's tools, dens, invite and members. */
export default function PackOverview(props: Props): React.ReactElement {
  const { membership } = props
  const { invite, pack } = membership
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasLocalRecords = useAppSelector((state) => selectLocalRecordCount(state) > 0)
  const searchLink = (
    <ButtonLink
      accessibilityLabel={t('members.search')}
      label={t('common.search')}
      onPress={() => navigation.navigate('MemberSearch', { packId: pack.id })}
    />
  )
  const header = (
    <Column gap={8} style={styles.header}>
      <HeroPack pack={pack} />
      {hasLocalRecords && (
        <CardRows>
          <RowMoveRecords pack={pack} />
        </CardRows>
      )}
      <SectionDens />
      {invite && <CardInvite invite={invite} pack={pack} />}
      <RowInviteLinks />
      <SectionTitle action={searchLink} title={t('members.title')} />
      <CardRows>
        <RowUnregisteredHouseholds />
        <RowMemberActivity pack={pack} />
      </CardRows>
      <CardLinkSuggestion packId={pack.id} />
    </Column>
  )
  return <ListMembers header={header} initialRowCount={1} membership={membership} />
}

const styles = StyleSheet.create({ header: { marginBottom: 8 } })
