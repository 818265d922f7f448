import { buildBlock, buildMeeting } from '../../../dev/seeding/records'
import { sortBy } from '../../../src/domain/collections'
import { buildCreate, buildUpdate, type Change } from '../../../src/domain/records/changes'
import {
  canRetryChange,
  listTextConflicts,
  type Resolution,
} from '../../../src/domain/sync/resolution'
import { selectRecords, selectTables } from '../../../src/redux/planning/planningSelectors'
import { undoExpired } from '../../../src/redux/planning/planningSlice'
import {
  deleteWithUndo,
  resolveFailure,
  saveChanges,
} from '../../../src/redux/planning/planningThunks'
import type { SyncDevice } from './SyncDevice'

export const EDITED_TYPES = ['meeting', 'block', 'event'] as const
export type Target = { recordType: (typeof EDITED_TYPES)[number]; index: number }

/** Edits as the screens do. Each edit types a unique word, so that any loss of text is traceable. */
export class SyncUser {
  readonly device: SyncDevice
  readonly typedWords: string[] = []
  /** The words that were on this user's device when the user removed them. */
  readonly removedWords: string[] = []
  private readonly userIndex: number

  constructor(device: SyncDevice, userIndex: number) {
    this.device = device
    this.userIndex = userIndex
  }

  /** Lists the words in the records and under "Couldn't save". */
  listVisibleWords(): string[] {
    const failedValues = this.state.planning.failures.map(({ change }) => change.values)
    return JSON.stringify([selectTables(this.state), failedValues]).match(/word_\d+_\d+/g) ?? []
  }

  createMeeting({ index }: Target) {
    const eventId = this.pickRecord({ recordType: 'event', index })?.id ?? null
    this.saveChange(buildCreate('meeting', buildMeeting({ eventId, notes: this.typeWord() })))
  }

  createBlock({ index }: Target) {
    const meetingId = this.pickRecord({ recordType: 'meeting', index })?.id
    if (meetingId) {
      this.saveChange(buildCreate('block', buildBlock({ meetingId, notes: this.typeWord() })))
    }
  }

  renameRecord(target: Target) {
    this.updateRecord(target, () => ({ title: `Title ${this.userIndex}.${target.index}` }))
  }

  appendNotes(target: Target) {
    this.updateRecord(target, (notes) => ({ notes: `${notes} ${this.typeWord()}` }))
  }

  replaceNotes(target: Target) {
    this.trackRemovals(() => this.updateRecord(target, () => ({ notes: this.typeWord() })))
  }

  deleteRecord(target: Target) {
    const record = this.pickRecord(target)
    if (record) {
      const { dispatch } = this.device.store
      this.trackRemovals(() => dispatch(deleteWithUndo(target.recordType, [record], 'Deleted')))
      dispatch(undoExpired())
    }
  }

  /** Does nothing if the oldest failure's card does not offer `resolution`. */
  resolveOldestFailure(resolution: Resolution) {
    const [failure] = this.state.planning.failures
    if (!failure) {
      return
    }
    const tables = selectTables(this.state)
    const applyResolution = () => this.device.store.dispatch(resolveFailure(failure, resolution))
    if (resolution === 'both') {
      if (listTextConflicts(tables, failure.change).length > 0) {
        applyResolution()
      }
    } else if (resolution === 'current' || canRetryChange(tables, failure.change)) {
      this.trackRemovals(applyResolution)
    }
  }

  private get state() {
    return this.device.store.getState()
  }

  /** Orders by text, because ids differ from run to run. */
  private pickRecord({ index, recordType }: Target) {
    const records = sortBy(selectRecords(this.state, recordType), ({ notes }) => notes)
    return records[index % records.length]
  }

  private updateRecord(target: Target, buildValues: (notes: string) => object) {
    const record = this.pickRecord(target)
    if (record) {
      this.saveChange(buildUpdate(target.recordType, record, buildValues(record.notes)))
    }
  }

  private saveChange(change: Change) {
    this.device.store.dispatch(saveChanges([change]))
  }

  private typeWord() {
    const word = `word_${this.userIndex}_${this.typedWords.length}`
    this.typedWords.push(word)
    return word
  }

  private trackRemovals(makeEdit: () => void) {
    const wordsBefore = this.listVisibleWords()
    makeEdit()
    const wordsAfter = this.listVisibleWords()
    this.removedWords.push(...wordsBefore.filter((word) => !wordsAfter.includes(word)))
  }
}
