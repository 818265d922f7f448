const FIRST_NAMES = 'Ava Ben Chloé Diego Emma Finn Grace Hugo Isla Jonah Kofi'.split(' ')
export const LAST_NAMES = ['Rookwood', 'Kettleby', 'Marchbank', 'Silverton', 'Pennyfold']
const DENS = ['lions', 'tigers', 'wolves', 'bears', 'webelos']
const AWARDS = ['Bobcat', "Let's Camp", 'Race Time', 'Champions for Nature']

/** Builds a Scoutbook purchase order that cycles through a pack of 55 scouts in five dens. */
export function buildPurchaseOrder(awardCount: number) {
  const scoutCells = LAST_NAMES.flatMap((lastName, index) =>
    FIRST_NAMES.map((firstName) => `"${firstName}","${lastName}","${DENS[index]}"`),
  )
  const lines = Array.from({ length: awardCount }, (_value, index) => {
    const awardIndex = Math.floor(index / scoutCells.length)
    const award = AWARDS[awardIndex] ?? `Elective ${awardIndex}`
    return `${scoutCells[index % scoutCells.length]},"Adventure","${award} Adventure","2026-12-01"`
  })
  const header = '"First Name","Last Name","Den Type","Item Type","Item Name","Date Earned"'
  return [header, ...lines].join('\r\n')
}
