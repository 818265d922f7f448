import { groupGearByAssignee } from '../../domain/campouts/gear'
import type { GearItem } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'

type GearFilter = { items: GearItem[]; key: string; label: string }

/** Returns "All", "Not packed", then a filter for each assignee, each with its matching items. */
export function listGearFilters(gear: GearItem[]): [GearFilter, ...GearFilter[]] {
  return [
    { items: gear, key: 'all', label: i18n.t('campouts.gear.all') },
    {
      items: gear.filter(({ packed }) => !packed),
      key: 'unpacked',
      label: i18n.t('campouts.gear.unpacked'),
    },
    ...groupGearByAssignee(gear).map(({ assignee, items, key }) => ({
      items,
      key: `assignee:${key}`,
      label: assignee || i18n.t('campouts.gear.unassigned'),
    })),
  ]
}
