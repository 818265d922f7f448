import type { Trip } from '../../domain/campouts/trip'
import type { Campout } from '../../generated/api'

/** A tab of the planner owns the scroll view, and shows `header` at its top. */
export type CampoutTabProps = { campout: Campout; eventTrip: Trip; header: React.ReactElement }
