import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import Ticket from 'lucide-react-native/icons/ticket'
import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership, selectPackProfile } from '../../redux/packs/packSelectors'
import { selectCanSwitchPack } from '../../redux/planning/switcherSelectors'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useShowActions } from '../sheets/useShowActions'
import { formatPackName, formatPackNumber } from './formatPackName'
import RowSwitchPack from './RowSwitchPack'
import TilePack from './TilePack'

/** The section of More with the user's own membership, the switcher, and joining or creating. */
export default function SectionMyPack(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showActions = useShowActions()
  const membership = useAppSelector(selectActiveMembership)
  const profile = useAppSelector(selectPackProfile)
  const canSwitchPack = useAppSelector(selectCanSwitchPack)

  function showAddActions(): void {
    showActions(t('packs.add'), [
      {
        icon: Ticket,
        label: t('packs.join.title'),
        onPress: () => navigation.navigate('PackJoin'),
      },
      {
        icon: Plus,
        label: t('packs.create.title'),
        onPress: () => navigation.navigate('PackCreate'),
      },
    ])
  }

  return (
    <Section title={t('packs.myPack')} variant="overline">
      <CardRows>
        {membership ? (
          <RowItem
            detail={joinDetails(formatPackNumber(profile), t(`members.roles.${membership.role}`))}
            leading={<TilePack logoPath={membership.pack.logoPath} />}
            onPress={() => navigation.navigate('MyFamily', { packId: profile.id })}
            title={t('members.myFamily.title')}
          />
        ) : (
          <RowItem
            detail={formatPackName(profile) || t('packs.editor.detail')}
            leading={<TilePack logoPath={null} />}
            onPress={() => navigation.navigate('PackEditor', { packId: null })}
            title={t('packs.editor.title')}
          />
        )}
        {canSwitchPack && <RowSwitchPack />}
        <RowItem
          leading={<TileIcon icon={Plus} tone="success" />}
          onPress={showAddActions}
          title={t('packs.add')}
        />
      </CardRows>
    </Section>
  )
}
