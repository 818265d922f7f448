import { useNavigation } from '@react-navigation/native'
import History from 'lucide-react-native/icons/history'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { listDens } from '../../domain/dens/denDirectory'
import { getProgramYear } from '../../domain/dens/programYear'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { formatDen } from '../dens/denDisplay'
import ModalDenCreate from '../dens/ModalDenCreate'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useToday } from '../hooks/useToday'
import ButtonLink from '../kit/ButtonLink'
import CardPrompt from '../kit/CardPrompt'
import Row from '../kit/Row'
import Section from '../kit/Section'
import StateLoading from '../kit/StateLoading'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import { useIsDownloadingPack } from '../sync/useIsDownloadingPack'
import CardDen from './CardDen'
import CardPackScoutbook from './CardPackScoutbook'

const CELL_PADDING = 4

/** The Pack tab's dens, two to a row. */
export default function SectionDens(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const today = useToday()
  const hasLargeText = useHasLargeText()
  const isLoading = useIsDownloadingPack()
  const directory = useAppSelector(selectDenDirectory)
  const dens = listDens(
    directory,
    directory.dens.map(({ id }) => id),
    today,
  )
  const activeDens = dens.filter(({ status }) => status === 'active')
  const otherDens = dens.filter(({ status }) => status !== 'active')

  function addDen(): void {
    showSheet<string>((close) => <ModalDenCreate date={today} onClose={close} />)
  }

  function showOtherDens(): void {
    const actions = otherDens.map((den) => ({
      icon: History,
      label: formatDen(den),
      onPress: () => navigation.navigate('DenDetail', { denId: den.id }),
    }))
    showActions(t('dens.list.otherTitle'), actions)
  }

  const links = (
    <Row flexWrap gap={16} justifyContent="flex-end" style={styles.links}>
      {otherDens.length > 0 && <ButtonLink label={t('dens.list.other')} onPress={showOtherDens} />}
      <ButtonLink label={t('dens.add.open')} onPress={addDen} />
    </Row>
  )
  const emptyState = isLoading ? (
    <StateLoading />
  ) : (
    <CardPrompt
      icon={PawPrint}
      message={t('dens.list.emptyMessage')}
      title={t('dens.list.emptyTitle')}
    />
  )
  return (
    <Section action={links} title={t('dens.list.title')}>
      {activeDens.length === 0 ? (
        emptyState
      ) : (
        <View style={styles.grid}>
          {activeDens.map((den) => (
            <CardDen
              den={den}
              key={den.id}
              style={[styles.cell, hasLargeText && styles.wideCell]}
              year={getProgramYear(today, directory.yearStartMonth)}
            />
          ))}
        </View>
      )}
      <CardPackScoutbook />
    </Section>
  )
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING, width: '50%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  links: { flexShrink: 1, rowGap: 0 },
  wideCell: { width: '100%' },
})
