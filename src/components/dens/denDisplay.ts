import { type DatedDen, type DenDirectory, listDens } from '../../domain/dens/denDirectory'
import type { DenName } from '../../domain/dens/denNames'
import type { Rank } from '../../domain/dens/ranks'
import type { LocalDate } from '../../domain/time/localTime'
import type { Tone } from '../../global/theme/colors'
import { i18n } from '../../global/translations/i18n'

const RANK_TONES: Record<Rank, Tone> = {
  lion: 'warning',
  tiger: 'orange',
  wolf: 'pink',
  bear: 'teal',
  webelos: 'success',
  arrow_of_light: 'purple',
}

export function getRankTone(rank: Rank | undefined): Tone {
  return rank ? RANK_TONES[rank] : 'primary'
}

/** "Wolf 3", "Arrow of Light (until 2027)", or "No den" for undefined. */
export function formatDen(den: DatedDen | undefined): string {
  if (!den) {
    return i18n.t('scouts.noDen')
  }
  if (den.status === 'active') {
    return formatDenName(den)
  }
  const { rank, year } = den.boundary
  return i18n.t(`dens.${den.status}Name`, { name: formatDenName({ label: den.label, rank }), year })
}

/** Like formatDen, with "AOL" for Arrow of Light. */
export function formatShortDen(den: DatedDen): string {
  return den.rank === 'arrow_of_light'
    ? appendLabel(i18n.t('dens.shortArrowOfLight'), den.label)
    : formatDen(den)
}

/** "Wolf, Bear", as the dens are named on `date`. Returns '' for no dens. */
export function formatDenIds(
  directory: DenDirectory,
  denIds: readonly string[],
  date: LocalDate,
): string {
  return listDens(directory, denIds, date).map(formatDen).join(', ')
}

function formatDenName({ label, rank }: DenName): string {
  return rank ? appendLabel(i18n.t(`dens.ranks.${rank}`), label) : label
}

function appendLabel(rankName: string, label: string): string {
  return label ? i18n.t('dens.labeledName', { label, rank: rankName }) : rankName
}
