import { groupBy } from '../collections'
import { normalizeText } from '../text'
import { areNamesSimilar, getNameKey, type ScoutName } from './names'
import { type ImportedScout, listImportedNames, type RosterScout } from './roster'

/** Finds the roster scouts that an imported name may denote, in any den. */
export class NameIndex {
  private readonly scoutsByName: Map<string, RosterScout[]>
  private readonly scoutsByPrefix: Map<string, RosterScout[]>

  constructor(scouts: readonly RosterScout[]) {
    this.scoutsByName = groupBy(scouts, getNameKey)
    this.scoutsByPrefix = groupBy(scouts, getPrefix)
  }

  listEqualScouts(draft: ImportedScout): RosterScout[] {
    const nameKeys = new Set(listImportedNames(draft).map(getNameKey))
    return [...nameKeys].flatMap((nameKey) => this.scoutsByName.get(nameKey) ?? [])
  }

  /** Includes the equal scouts. */
  listSimilarScouts(draft: ImportedScout): RosterScout[] {
    const scouts = listImportedNames(draft).flatMap((name) =>
      (this.scoutsByPrefix.get(getPrefix(name)) ?? []).filter((scout) =>
        areNamesSimilar(name, scout),
      ),
    )
    return [...new Set(scouts)]
  }
}

function getPrefix({ firstName }: ScoutName): string {
  return normalizeText(firstName).slice(0, 2)
}
