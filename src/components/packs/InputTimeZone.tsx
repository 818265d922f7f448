import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { listTimeZones } from '../../domain/packs/timeZones'
import { useThemedStyles } from '../../global/theme/theme'
import FormField, { createInputStyles } from '../forms/FormField'
import ModalSearchList from '../forms/ModalSearchList'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import { useShowSheet } from '../sheets/useShowSheet'

type Props = { onChange: (timeZone: string) => void; value: string }

export default function InputTimeZone(props: Props): React.ReactElement {
  const { onChange, value } = props
  const { t } = useTranslation()
  const inputStyles = useThemedStyles(createInputStyles)
  const showSheet = useShowSheet()
  const commonNames: Record<string, string> = t('packs.timeZone.names', { returnObjects: true })

  function describeZone(timeZone: string): { detail: string; title: string } {
    const parts = timeZone.replaceAll('_', ' ').split('/')
    return { detail: parts.join(' / '), title: commonNames[timeZone] ?? parts.at(-1) ?? timeZone }
  }

  async function chooseZone(): Promise<void> {
    const chosenZone = await showSheet<string>((close) => (
      <ModalSearchList
        getSearchText={(timeZone) => Object.values(describeZone(timeZone)).join(' ')}
        items={listTimeZones([value, ...Object.keys(commonNames)])}
        onDismiss={close}
        renderRow={(timeZone) => (
          <RowItem
            {...describeZone(timeZone)}
            onPress={() => close(timeZone)}
            trailing={timeZone === value && <Tag label={t('packs.current')} tone="primary" />}
          />
        )}
        title={t('packs.timeZone.label')}
      />
    ))
    onChange(chosenZone ?? value)
  }

  return (
    <FormField hint={t('packs.timeZone.hint')} label={t('packs.timeZone.label')}>
      <View style={[inputStyles.box, styles.box]}>
        <RowItem {...describeZone(value)} onPress={chooseZone} />
      </View>
    </FormField>
  )
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 0 } })
