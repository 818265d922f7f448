import { useMemo } from 'react'

import { scheduleYear } from '../../domain/yearPlan/scheduleYear'
import { resolveSettings, type YearSettings } from '../../domain/yearPlan/yearSettings'
import { useAppSelector } from '../../redux/hooks'
import { selectYearContext } from '../../redux/yearPlan/yearPlanSelectors'
import type { YearDraft } from '../../redux/yearPlan/yearPlanThunks'
import { useLocalNow } from '../hooks/useLocalNow'

export type ChangeSettings = (choices: Partial<YearSettings>) => void

/** Follows the clock and other leaders' edits. Undefined unless the den has a rank in `year`. */
export function useYearDraft(
  denId: string | undefined,
  year: number,
  choices: Partial<YearSettings>,
): YearDraft | undefined {
  const { date, time } = useLocalNow()
  const context = useAppSelector((state) =>
    denId ? selectYearContext(state, denId, year) : undefined,
  )
  return useMemo(() => {
    if (!context) {
      return undefined
    }
    const settings = resolveSettings(context, choices, date)
    // A finish date in a later year is a form error, and must not cost a long search.
    const finishDate =
      settings.finishDate < context.lastDate ? settings.finishDate : context.lastDate
    const schedule = scheduleYear(context, { ...settings, finishDate }, { date, time })
    return { context, schedule, settings, today: date }
  }, [choices, context, date, time])
}
