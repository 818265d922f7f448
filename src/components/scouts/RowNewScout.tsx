import { StyleSheet, View } from 'react-native'

import { formatScoutName } from '../../domain/scouts/names'
import type { ImportedScout } from '../../domain/scouts/roster'
import { formatDen, getRankTone } from '../dens/denDisplay'
import RowCheckbox from '../kit/RowCheckbox'
import Tag from '../kit/Tag'

type Props = { draft: ImportedScout; isChecked: boolean; onChange: (isChecked: boolean) => void }

export default function RowNewScout(props: Props): React.ReactElement {
  const { draft, ...checkProps } = props
  return (
    <RowCheckbox
      {...checkProps}
      title={formatScoutName(draft)}
      trailing={
        <View style={styles.tag}>
          <Tag
            label={formatDen(draft.den)}
            tone={draft.den ? getRankTone(draft.den.rank) : 'neutral'}
          />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({ tag: { maxWidth: '45%' } })
