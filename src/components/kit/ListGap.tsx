import { StyleSheet, View } from 'react-native'

/** The ItemSeparatorComponent of a list of cards. */
export default function ListGap(): React.ReactElement {
  return <View style={styles.gap} />
}

const styles = StyleSheet.create({ gap: { height: 12 } })
