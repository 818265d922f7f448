import { CalendarError } from './CalendarError'

const MAX_STEPS_PER_RULE = 100_000
const MAX_STEPS_PER_CALENDAR = 1_000_000

/** Bounds the work of expanding one calendar's rules. A step examines one day or one time. */
export class StepBudget {
  totalStepCount = 0
  private ruleStepCount = 0

  startRule(): void {
    this.ruleStepCount = 0
  }

  consumeSteps(stepCount: number): void {
    this.ruleStepCount += stepCount
    this.totalStepCount += stepCount
    if (this.ruleStepCount > MAX_STEPS_PER_RULE || this.totalStepCount > MAX_STEPS_PER_CALENDAR) {
      throw new CalendarError('tooComplex')
    }
  }
}
