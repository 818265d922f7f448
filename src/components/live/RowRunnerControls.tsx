import Check from 'lucide-react-native/icons/check'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import {
  enterBlock,
  enterNextBlock,
  findPreviousBlock,
  listLaterBlocks,
} from '../../domain/live/liveRun'
import type { MeetingRun } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { updateRun } from '../../redux/live/liveThunks'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useIsShortScreen } from '../hooks/useIsShortScreen'
import ButtonAction from '../kit/ButtonAction'
import Row from '../kit/Row'

type Props = { onFinish: () => void; run: MeetingRun }

export default function RowRunnerControls(props: Props): React.ReactElement {
  const { onFinish, run } = props
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  const isShortScreen = useIsShortScreen()
  const dispatch = useAppDispatch()
  const previousId = findPreviousBlock(run)?.id
  return (
    <Row style={[styles.row, !isShortScreen && styles.tallRow]}>
      <ButtonAction
        icon={hasLargeText ? undefined : ChevronLeft}
        isDisabled={!previousId}
        label={t('common.back')}
        onPress={() =>
          previousId && dispatch(updateRun((latest) => enterBlock(latest, previousId)))
        }
        variant="neutral"
      />
      {listLaterBlocks(run).length > 0 ? (
        <ButtonAction
          flexGrow
          label={t('common.next')}
          onPress={() => dispatch(updateRun(enterNextBlock))}
          trailingIcon={hasLargeText ? undefined : ChevronRight}
          variant="accent"
        />
      ) : (
        <ButtonAction
          flexGrow
          icon={Check}
          label={t('live.finish')}
          onPress={onFinish}
          variant="accent"
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' }, tallRow: { minHeight: 60 } })
