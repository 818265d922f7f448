import { screen } from '@testing-library/react-native'
import { StyleSheet, type ViewStyle } from 'react-native'

/**
 * Returns the child styles of each `flexWrap` row that wraps in a browser but not on a phone. If a
 * row's only flexible child has both `flexGrow` and `flexShrink`, Yoga sets its basis to 0.
 */
export function listUnwrappableRows(): ViewStyle[][] {
  return screen.container
    .queryAll((element) => getStyle(element).flexWrap === 'wrap')
    .map(({ children }) => children.filter((child) => typeof child !== 'string').map(getStyle))
    .filter((styles) => {
      const flexibleStyles = styles.filter(
        (style) => style.flex || style.flexGrow || style.flexShrink,
      )
      return (
        styles.length > 1 &&
        flexibleStyles.length === 1 &&
        flexibleStyles.every(({ flexGrow, flexShrink }) => flexGrow && flexShrink)
      )
    })
}

function getStyle(element: typeof screen.container): ViewStyle {
  return StyleSheet.flatten(element.props.style) ?? {}
}
