import ScrollText from 'lucide-react-native/icons/scroll-text'
import { useTranslation } from 'react-i18next'

import type { LiveSession } from '../../domain/live/liveRun'
import { useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import StateMessage from '../kit/StateMessage'
import ScreenScroll from '../layout/ScreenScroll'
import TextScript from '../library/TextScript'

type Props = { session: LiveSession }

/** The live view's Script mode. */
export default function LiveScript(props: Props): React.ReactElement {
  const blockId = props.session.currentBlock.id
  const { t } = useTranslation()
  const notes = useAppSelector((state) => selectRecord(state, 'block', blockId)?.notes)
  return (
    <ScreenScroll key={blockId}>
      {notes?.trim() ? (
        <TextScript text={notes} variant="liveScript" />
      ) : (
        <StateMessage
          icon={ScrollText}
          isCompact
          message={t('live.noScript.message')}
          title={t('live.noScript.title')}
        />
      )}
    </ScreenScroll>
  )
}
