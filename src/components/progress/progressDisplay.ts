import type { LucideIcon } from 'lucide-react-native'
import Blocks from 'lucide-react-native/icons/blocks'
import Calculator from 'lucide-react-native/icons/calculator'
import Coins from 'lucide-react-native/icons/coins'
import Compass from 'lucide-react-native/icons/compass'
import Flag from 'lucide-react-native/icons/flag'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Handshake from 'lucide-react-native/icons/handshake'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import HouseHeart from 'lucide-react-native/icons/house-heart'
import Landmark from 'lucide-react-native/icons/landmark'
import Leaf from 'lucide-react-native/icons/leaf'
import Medal from 'lucide-react-native/icons/medal'
import Palette from 'lucide-react-native/icons/palette'
import PocketKnife from 'lucide-react-native/icons/pocket-knife'
import Shield from 'lucide-react-native/icons/shield'
import Smile from 'lucide-react-native/icons/smile'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Sun from 'lucide-react-native/icons/sun'
import Target from 'lucide-react-native/icons/target'
import Telescope from 'lucide-react-native/icons/telescope'
import Tent from 'lucide-react-native/icons/tent'
import TreePine from 'lucide-react-native/icons/tree-pine'
import Trees from 'lucide-react-native/icons/trees'
import Wind from 'lucide-react-native/icons/wind'
import Wrench from 'lucide-react-native/icons/wrench'

import type { AdventureArea } from '../../domain/adventures/adventures'
import type { Advancement } from '../../domain/progress/advancements'
import type { AdventureRequirement } from '../../domain/progress/requirements'
import type { ScoutAdventure } from '../../domain/progress/scoutProgress'
import { formatScoutName } from '../../domain/scouts/names'
import { formatDate } from '../../domain/time/formatting'
import type { Scout } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'

const AREA_ICONS: Record<AdventureArea, LucideIcon> = {
  character: Handshake,
  citizenship: Landmark,
  family: HouseHeart,
  fitness: HeartPulse,
  outdoors: Trees,
  safety: Shield,
}

/** By id, for what recurs in every rank and for the electives that have built-in plans. */
const ID_ICONS: [RegExp, LucideIcon][] = [
  [/^(archery|bb|slingshot)-/, Target],
  [/^badge-/, Medal],
  [/^champions-for-nature-/, Leaf],
  [/^lets-camp-/, Tent],
  [/^race-time-/, Flag],
  [/^summertime-fun-/, Sun],
  [/^(build-it|modular-design)/, Blocks],
  [/^(count-on-me|estimations|math-)/, Calculator],
  [/^adventures-in-coins/, Coins],
  [/^super-science/, FlaskConical],
  [/^art-explosion/, Palette],
  [/^(chefs-knife|knife-safety|whittling)/, PocketKnife],
  [/^roaring-laughter/, Smile],
  [/^curiosity-/, Sparkles],
  [/^sky-is-the-limit/, Telescope],
  [/^into-the-woods/, TreePine],
  [/^air-of-the-wolf/, Wind],
  [/^(designed-by-tiger|engineer|gizmos-)/, Wrench],
]

export function getAdventureIcon({ area, id }: Advancement): LucideIcon {
  return area ? AREA_ICONS[area] : (ID_ICONS.find(([pattern]) => pattern.test(id))?.[1] ?? Compass)
}

/** "Council Fire 3" */
export function formatRequirementName({ adventure, number }: AdventureRequirement): string {
  return i18n.t('progress.requirementName', { name: adventure.name, number })
}

/** "Leo B.", "Leo B. and Hana P." or "3 scouts" */
export function formatScouts(scouts: readonly Scout[]): string {
  const [first = '', second] = scouts.map(formatScoutName)
  if (scouts.length > 2) {
    return i18n.t('progress.scoutCount', { count: scouts.length })
  }
  return second === undefined ? first : i18n.t('progress.twoScouts', { first, second })
}

/** "Finished Jan 21, 2027" or "3 of 6 requirements" */
export function formatScoutStatus(entry: ScoutAdventure): string {
  const { adventure, completedOn, finishedCount, isCompletedByAward } = entry
  if (completedOn) {
    const key = isCompletedByAward ? 'progress.scout.awardedOn' : 'progress.scout.finishedOn'
    return i18n.t(key, { date: formatDate(completedOn, 'shortMonthDayYear') })
  }
  return finishedCount === 0
    ? i18n.t('progress.scout.notStarted')
    : i18n.t('progress.scout.requirementCount', {
        total: adventure.requirements.length,
        value: finishedCount,
      })
}
