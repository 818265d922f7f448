import Award from 'lucide-react-native/icons/award'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'

import { listAwardIds } from '../../domain/awards/awardList'
import type { LiveSession } from '../../domain/live/liveRun'
import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { selectAreAwardsGiven } from '../../redux/awards/awardSelectors'
import { useAppStore } from '../../redux/hooks'
import ButtonCheckAll from '../awards/ButtonCheckAll'
import ChipsDenAwards from '../awards/ChipsDenAwards'
import RowScoutAwards from '../awards/RowScoutAwards'
import { IsPracticeContext } from '../awards/useAwardChecks'
import { useDenAwards } from '../awards/useDenAwards'
import Card from '../kit/Card'
import ChipRow from '../kit/ChipRow'
import { layoutStyles } from '../kit/layoutStyles'
import StateMessage from '../kit/StateMessage'
import ScreenScroll from '../layout/ScreenScroll'

type Props = { session: LiveSession }

/** The live view's Awards mode: one den at a time, starting with the first that is not finished. */
export default function LiveAwards(props: Props): React.ReactElement {
  const { meetingId } = props.session.run
  const isPractice = props.session.role === 'practice'
  const { t } = useTranslation()
  const store = useAppStore()
  const groups = useDenAwards(meetingId)
  const [selectedKey, setSelectedKey] = useState(
    () =>
      groups.find(
        ({ recipients }) =>
          !selectAreAwardsGiven(store.getState(), listAwardIds(recipients), { isPractice }),
      )?.key,
  )
  const selectedGroup = groups.find(({ key }) => key === selectedKey) ?? groups[0]
  if (!selectedGroup) {
    return (
      <ScreenScroll>
        <StateMessage
          icon={Award}
          isCompact
          message={t('awards.noneLeft.message')}
          title={t('awards.noneLeft.title')}
          tone="purple"
        />
      </ScreenScroll>
    )
  }
  return (
    <IsPracticeContext value={isPractice}>
      <View style={styles.dens}>
        <ChipRow>
          <ChipsDenAwards
            groups={groups}
            meetingId={meetingId}
            onSelect={setSelectedKey}
            selectedKey={selectedGroup.key}
          />
        </ChipRow>
      </View>
      <FlatList
        ListFooterComponent={<ButtonCheckAll group={selectedGroup} meetingId={meetingId} />}
        ListFooterComponentStyle={layoutStyles.center}
        contentContainerStyle={styles.rows}
        data={selectedGroup.recipients}
        key={selectedGroup.key}
        keyExtractor={({ scout }) => scout.id}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <RowScoutAwards isLarge meetingId={meetingId} recipient={item} />
          </Card>
        )}
      />
    </IsPracticeContext>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  dens: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 8 },
  rows: { gap: 8, paddingHorizontal: SCREEN_GUTTER },
})
