import type { LucideIcon } from 'lucide-react-native'
import Activity from 'lucide-react-native/icons/activity'
import Bandage from 'lucide-react-native/icons/bandage'
import BedSingle from 'lucide-react-native/icons/bed-single'
import Bone from 'lucide-react-native/icons/bone'
import Brain from 'lucide-react-native/icons/brain'
import Bug from 'lucide-react-native/icons/bug'
import Candy from 'lucide-react-native/icons/candy'
import Car from 'lucide-react-native/icons/car'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import Dog from 'lucide-react-native/icons/dog'
import Droplet from 'lucide-react-native/icons/droplet'
import Eye from 'lucide-react-native/icons/eye'
import FishingHook from 'lucide-react-native/icons/fishing-hook'
import Flame from 'lucide-react-native/icons/flame'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Footprints from 'lucide-react-native/icons/footprints'
import Hand from 'lucide-react-native/icons/hand'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Leaf from 'lucide-react-native/icons/leaf'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import PocketKnife from 'lucide-react-native/icons/pocket-knife'
import Siren from 'lucide-react-native/icons/siren'
import Smile from 'lucide-react-native/icons/smile'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Sun from 'lucide-react-native/icons/sun'
import Syringe from 'lucide-react-native/icons/syringe'
import Target from 'lucide-react-native/icons/target'
import Tent from 'lucide-react-native/icons/tent'
import Thermometer from 'lucide-react-native/icons/thermometer'
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun'
import Tornado from 'lucide-react-native/icons/tornado'
import UserSearch from 'lucide-react-native/icons/user-search'
import Users from 'lucide-react-native/icons/users'
import Wind from 'lucide-react-native/icons/wind'
import Worm from 'lucide-react-native/icons/worm'

import type { SafetyCategory, SafetySection } from '../../domain/safety/safetyReference'
import type { Tone } from '../../global/theme/colors'
import TileIcon from '../kit/TileIcon'

const CATEGORY_STYLES: Record<SafetyCategory, { icon: LucideIcon; tone: Tone }> = {
  camping: { icon: Tent, tone: 'success' },
  emergency: { icon: Siren, tone: 'danger' },
  firstAid: { icon: Bandage, tone: 'orange' },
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
  'animal-bite': Dog,
  asthma: Wind,
  bleeding: Droplet,
  blister: Footprints,
  burns: Flame,
  choking: Hand,
  cpr: HeartPulse,
  'eye-injury': Eye,
  fainting: BedSingle,
  fishhook: FishingHook,
  frostbite: Snowflake,
  'head-injury': Brain,
  'heat-exhaustion': Sun,
  'heat-stroke': ThermometerSun,
  hypothermia: Snowflake,
  'low-blood-sugar': Candy,
  'missing-child': UserSearch,
  nosebleed: Droplet,
  'outing-paperwork': ClipboardList,
  'poison-ivy': Leaf,
  poisoning: FlaskConical,
  'range-activities': Target,
  seizure: Activity,
  snakebite: Worm,
  'spider-bite': Bug,
  'sprain-or-fracture': Bone,
  stings: Bug,
  sunburn: Sun,
  ticks: Bug,
  tooth: Smile,
  tornado: Tornado,
  'vomiting-or-fever': Thermometer,
}

type Props = { section: SafetySection; size?: number }

export default function TileSafetyIcon(props: Props): React.ReactElement {
  const { section, size } = props
  const { icon, tone } = CATEGORY_STYLES[section.category]
  return <TileIcon icon={SECTION_ICONS[section.id] ?? icon} size={size} tone={tone} />
}
