import { StackActions, useNavigation } from '@react-navigation/native'

/** Returns a function that closes the stack's screens and opens the Calendar tab's year view. */
export function useShowYear(): (year: number) => void {
  const navigation = useNavigation()
  return (year) =>
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Calendar', params: { view: 'year', year } }),
    )
}
