import History from 'lucide-react-native/icons/history'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { formatScoutName } from '../../domain/scouts/names'
import SectionPendingAwards from '../awards/SectionPendingAwards'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import ButtonSendHome from '../progress/ButtonSendHome'
import SectionAtHome from '../progress/SectionAtHome'
import { useSetCredit } from '../progress/useSetCredit'
import CardEarnedAwards from './CardEarnedAwards'
import SectionFinishedRequirements from './SectionFinishedRequirements'
import type { WrapUpForm } from './useWrapUp'

type Props = { form: WrapUpForm; meeting: ResolvedMeeting }

/** The wrap-up below its attendance card: what was finished, and what follows from it. */
export default function SectionsWrapUp(props: Props): React.ReactElement {
  const { form, meeting } = props
  const { atHome, makeUps, scouts } = form.preview
  const { t } = useTranslation()
  const setCredit = useSetCredit()
  return (
    <>
      <SectionFinishedRequirements form={form} meetingId={meeting.id} />
      <CardEarnedAwards form={form} meeting={meeting} />
      {makeUps.length > 0 && (
        <CardRows>
          {makeUps.map((makeUp) => (
            <RowItem
              detail={t('progress.wrapUp.needsMakeUp')}
              key={`${makeUp.scout.id} ${makeUp.missed[0]?.id}`}
              leading={<TileIcon icon={History} tone="orange" />}
              title={formatScoutName(makeUp.scout)}
              trailing={<ButtonSendHome makeUp={makeUp} />}
            />
          ))}
        </CardRows>
      )}
      <SectionAtHome onSetCredit={setCredit} requirements={atHome} scouts={scouts} />
      <SectionPendingAwards absentScoutIds={form.values.absentScoutIds} meeting={meeting} />
    </>
  )
}
