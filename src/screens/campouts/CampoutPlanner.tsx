import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Printer from 'lucide-react-native/icons/printer'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import HeroCampout from '../../components/campouts/HeroCampout'
import TabGear from '../../components/campouts/TabGear'
import TabReadiness from '../../components/campouts/TabReadiness'
import TabTourPlan from '../../components/campouts/TabTourPlan'
import { useCampoutMenu } from '../../components/campouts/useCampoutMenu'
import ButtonAction from '../../components/kit/ButtonAction'
import ButtonIcon from '../../components/kit/ButtonIcon'
import Segments from '../../components/kit/Segments'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import { getEventTrip } from '../../domain/campouts/trip'
import { selectEvent } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'

const TAB_CONTENT = { gear: TabGear, tour: TabTourPlan, readiness: TabReadiness }
type Tab = keyof typeof TAB_CONTENT
const TABS = Object.keys(TAB_CONTENT) as Tab[]

type Props = StaticScreenProps<{ eventId: string }>

export default function CampoutPlanner(props: Props): React.ReactElement {
  const { eventId } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showMenu = useCampoutMenu(eventId)
  const event = useAppSelector((state) => selectEvent(state, eventId))
  const campout = useAppSelector((state) => selectRecord(state, 'campout', eventId))
  const timeZone = useAppSelector(selectTimeZone)
  const [tab, setTab] = useState<Tab>('gear')
  if (!event || !campout) {
    return (
      <ScreenMissing message={t('campouts.missing.message')} title={t('campouts.missing.title')} />
    )
  }
  const TabContent = TAB_CONTENT[tab]
  const tabOptions = TABS.map((value) => ({ label: t(`campouts.tabs.${value}`), value }))
  const header = (
    <HeroCampout campout={campout} event={event}>
      <Segments onChange={setTab} options={tabOptions} value={tab} />
    </HeroCampout>
  )
  return (
    <ScreenLayout
      actions={
        <ButtonIcon
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => showMenu(campout, event.title)}
        />
      }
      footer={
        <ButtonAction
          flexGrow
          icon={Printer}
          label={t('printing.packet.action')}
          onPress={() => navigation.navigate('PacketPreview', { eventId })}
        />
      }
      hasHero
      title={event.title}>
      <TabContent campout={campout} eventTrip={getEventTrip(event, timeZone)} header={header} />
    </ScreenLayout>
  )
}
