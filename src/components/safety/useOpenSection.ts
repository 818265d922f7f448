import { StackActions, useNavigation } from '@react-navigation/native'

/** Pushes a new screen, so that Back from a related section returns to the previous section. */
export function useOpenSection(): (sectionId: string) => void {
  const navigation = useNavigation()
  return (sectionId) => navigation.dispatch(StackActions.push('SafetyDetail', { sectionId }))
}
