import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Phone from 'lucide-react-native/icons/phone'
import UserMinus from 'lucide-react-native/icons/user-minus'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { useFormatDens } from '../../components/dens/useFormatDens'
import SectionHouseholdInvitation from '../../components/households/SectionHouseholdInvitation'
import SectionHouseholdPage from '../../components/households/SectionHouseholdPage'
import { useHouseholdForm } from '../../components/households/useHouseholdForm'
import { useHouseholdRequests } from '../../components/households/useHouseholdRequests'
import ButtonAction from '../../components/kit/ButtonAction'
import ButtonIcon from '../../components/kit/ButtonIcon'
import Card from '../../components/kit/Card'
import Row from '../../components/kit/Row'
import HeroDetail from '../../components/layout/HeroDetail'
import HeroTitle from '../../components/layout/HeroTitle'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { formatHouseholdDens } from '../../components/members/memberDisplay'
import { usePhoneActions } from '../../components/members/usePhoneActions'
import CardExitAction from '../../components/packs/CardExitAction'
import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectUnregisteredHouseholds } from '../../redux/households/householdSelectors'
import { selectActiveMembership, selectPackProfile } from '../../redux/packs/packSelectors'

type Props = StaticScreenProps<{ householdId: string }>

/** A family without the app: its details, its web page, and how it joins. */
export default function HouseholdDetail(props: Props): React.ReactElement {
  const { householdId } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDens = useFormatDens()
  const listPhoneActions = usePhoneActions()
  const { editHousehold } = useHouseholdForm()
  const { confirmRemoval } = useHouseholdRequests(useAppSelector(selectPackProfile).id)
  const membership = useAppSelector(selectActiveMembership)
  const household = useAppSelector(selectUnregisteredHouseholds).find(
    ({ id }) => id === householdId,
  )
  if (!household || !membership) {
    return (
      <ScreenMissing
        message={t('households.missing.message')}
        title={t('households.missing.title')}
      />
    )
  }
  const { language, name, phoneNumber } = household.profile
  const detail = joinDetails(
    formatHouseholdDens(household.dens, formatDens),
    t(`languages.names.${language}`),
  )
  const phoneCard = phoneNumber !== '' && (
    <Card isRaised>
      <Row flexWrap>
        {listPhoneActions(phoneNumber).map(({ icon, label, onPress }) => (
          <ButtonAction
            flexGrow
            icon={icon}
            isCompact
            key={label}
            label={label}
            onPress={onPress}
            variant="tonal"
          />
        ))}
      </Row>
    </Card>
  )
  return (
    <ScreenLayout
      actions={
        <ButtonIcon
          icon={Pencil}
          label={t('households.edit')}
          onPress={() => editHousehold(household)}
        />
      }
      hasHero>
      <ScreenScroll>
        <ScreenHero card={phoneCard} offlineMessage={t('members.offline')}>
          <HeroTitle title={name} />
          <HeroDetail icon={Users} text={detail} />
          {phoneNumber !== '' && <HeroDetail icon={Phone} text={phoneNumber} />}
        </ScreenHero>
        <SectionHouseholdPage household={household} membership={membership} />
        <SectionHouseholdInvitation
          household={household}
          membership={membership}
          onLinked={navigation.goBack}
        />
        <CardExitAction
          icon={UserMinus}
          onPress={async () => (await confirmRemoval(household)) && navigation.goBack()}
          title={t('members.actions.remove')}
        />
      </ScreenScroll>
    </ScreenLayout>
  )
}
