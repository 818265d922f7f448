import type { LucideIcon } from 'lucide-react-native'
import Compass from 'lucide-react-native/icons/compass'
import Flag from 'lucide-react-native/icons/flag'
import Handshake from 'lucide-react-native/icons/handshake'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import HouseHeart from 'lucide-react-native/icons/house-heart'
import Landmark from 'lucide-react-native/icons/landmark'
import Leaf from 'lucide-react-native/icons/leaf'
import Medal from 'lucide-react-native/icons/medal'
import Shield from 'lucide-react-native/icons/shield'
import Sun from 'lucide-react-native/icons/sun'
import Target from 'lucide-react-native/icons/target'
import Tent from 'lucide-react-native/icons/tent'
import Trees from 'lucide-react-native/icons/trees'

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

/** For the ids of what recurs in every rank. */
const ID_ICONS: [RegExp, LucideIcon][] = [
  [/^(archery|bb|slingshot)-/, Target],
  [/^badge-/, Medal],
  [/^champions-for-nature-/, Leaf],
  [/^lets-camp-/, Tent],
  [/^race-time-/, Flag],
  [/^summertime-fun-/, Sun],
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

/** "Finished Jan 21" or "3 of 6 requirements" */
export function formatScoutStatus(entry: ScoutAdventure): string {
  const { adventure, completedOn, finishedCount, isCompletedByAward } = entry
  if (completedOn) {
    const key = isCompletedByAward ? 'progress.scout.awardedOn' : 'progress.scout.finishedOn'
    return i18n.t(key, { date: formatDate(completedOn, 'monthDayYear') })
  }
  return finishedCount === 0
    ? i18n.t('progress.scout.notStarted')
    : i18n.t('progress.scout.requirementCount', {
        total: adventure.requirements.length,
        value: finishedCount,
      })
}
