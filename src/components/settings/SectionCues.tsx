import Play from 'lucide-react-native/icons/play'
import Vibrate from 'lucide-react-native/icons/vibrate'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { CUE_KINDS, type CueKind } from '../../domain/live/cues'
import { useServices } from '../../global/services/ServicesContext'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { cueSoundToggled, cueVibrationToggled } from '../../redux/settings/settingsSlice'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import CardRows from '../kit/CardRows'
import Row from '../kit/Row'
import { rowStyles } from '../kit/RowItem'
import RowSwitch from '../kit/RowSwitch'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'

export default function SectionCues(): React.ReactElement {
  const { t } = useTranslation()
  const { cues } = useServices()
  const dispatch = useAppDispatch()
  const { isCueSoundEnabled, isCueVibrationEnabled } = useAppSelector((state) => state.settings)

  function playCue(kind: CueKind): void {
    if (isCueSoundEnabled) {
      cues.playSound(kind)
    }
    if (isCueVibrationEnabled) {
      cues.playVibration(kind)
    }
  }

  return (
    <Section title={t('settings.cues.title')} variant="overline">
      <CardRows>
        <RowSwitch
          isOn={isCueSoundEnabled}
          leading={<TileIcon icon={Volume2} tone="orange" />}
          onChange={() => dispatch(cueSoundToggled())}
          title={t('settings.cues.sound')}
        />
        <RowSwitch
          isOn={isCueVibrationEnabled}
          leading={<TileIcon icon={Vibrate} tone="purple" />}
          onChange={() => dispatch(cueVibrationToggled())}
          title={t('settings.cues.vibration')}
        />
        <Row flexWrap style={rowStyles.row}>
          <AppText color="textMuted" style={styles.hint} variant="detail">
            {t('settings.cues.tryHint')}
          </AppText>
          {CUE_KINDS.map((kind) => (
            <ButtonAction
              accessibilityLabel={t('settings.cues.try', { cue: t(`settings.cues.${kind}`) })}
              flexGrow
              icon={Play}
              isCompact
              isDisabled={!isCueSoundEnabled && !isCueVibrationEnabled}
              key={kind}
              label={t(`settings.cues.${kind}`)}
              onPress={() => playCue(kind)}
              variant="tonal"
            />
          ))}
        </Row>
      </CardRows>
    </Section>
  )
}

const styles = StyleSheet.create({ hint: { width: '100%' } })
