/** From youngest to oldest. A rank's index is its school grade, with kindergarten as 0. */
export const RANKS = ['lion', 'tiger', 'wolf', 'bear', 'webelos', 'arrow_of_light'] as const

export type Rank = (typeof RANKS)[number]

/** As library tags, the award catalog and imported files spell them. Screens use `dens.ranks`. */
export const ENGLISH_RANK_NAMES: Record<Rank, string> = {
  lion: 'Lion',
  tiger: 'Tiger',
  wolf: 'Wolf',
  bear: 'Bear',
  webelos: 'Webelos',
  arrow_of_light: 'Arrow of Light',
}
