import type { LucideIcon } from 'lucide-react-native'
import Brain from 'lucide-react-native/icons/brain'
import Bug from 'lucide-react-native/icons/bug'
import Car from 'lucide-react-native/icons/car'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import Droplet from 'lucide-react-native/icons/droplet'
import Flame from 'lucide-react-native/icons/flame'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Hand from 'lucide-react-native/icons/hand'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import PocketKnife from 'lucide-react-native/icons/pocket-knife'
import Siren from 'lucide-react-native/icons/siren'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Sun from 'lucide-react-native/icons/sun'
import Syringe from 'lucide-react-native/icons/syringe'
import Target from 'lucide-react-native/icons/target'
import Tent from 'lucide-react-native/icons/tent'
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun'
import Tornado from 'lucide-react-native/icons/tornado'
import UserSearch from 'lucide-react-native/icons/user-search'
import Users from 'lucide-react-native/icons/users'
import Wind from 'lucide-react-native/icons/wind'

import type { SafetyCategory, SafetySection } from '../../domain/safety/safetyReference'
import type { Tone } from '../../global/theme/colors'
import TileIcon from '../kit/TileIcon'

const CATEGORY_STYLES: Record<SafetyCategory, { icon: LucideIcon; tone: Tone }> = {
  camping: { icon: Tent, tone: 'success' },
  emergency: { icon: Siren, tone: 'danger' },
  incidents: { icon: ClipboardList, tone: 'neutral' },
  knives: { icon: PocketKnife, tone: 'orange' },
  safeguarding: { icon: Users, tone: 'purple' },
  transport: { icon: Car, tone: 'primary' },
  water: { icon: LifeBuoy, tone: 'teal' },
  weather: { icon: CloudLightning, tone: 'warning' },
}

/** Overrides the category's icon, by section id. */
const SECTION_ICONS: Record<string, LucideIcon> = {
  anaphylaxis: Syringe,
  asthma: Wind,
  bleeding: Droplet,
  burns: Flame,
  choking: Hand,
  cpr: HeartPulse,
  frostbite: Snowflake,
  'head-injury': Brain,
  'heat-exhaustion': Sun,
  'heat-stroke': ThermometerSun,
  hypothermia: Snowflake,
  'missing-child': UserSearch,
  'outing-paperwork': ClipboardList,
  poisoning: FlaskConical,
  'range-activities': Target,
  ticks: Bug,
  tornado: Tornado,
}

type Props = { section: SafetySection; size?: number }

export default function TileSafetyIcon(props: Props): React.ReactElement {
  const { section, size } = props
  const { icon, tone } = CATEGORY_STYLES[section.category]
  return <TileIcon icon={SECTION_ICONS[section.id] ?? icon} size={size} tone={tone} />
}
