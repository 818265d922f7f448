import UserX from 'lucide-react-native/icons/user-x'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'

import type { Member, PendingAdmission } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectActiveMembers } from '../../redux/members/memberSelectors'
import { updateHouseholdDens } from '../../redux/members/memberThunks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { useFormatDens } from '../dens/useFormatDens'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import ButtonAction from '../kit/ButtonAction'
import ButtonIcon from '../kit/ButtonIcon'
import Row from '../kit/Row'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import { useConfirm } from '../sheets/useConfirm'
import { formatAdmissionNames } from './chatDisplay'

type Props = { admission: PendingAdmission; isDisabled: boolean; onAdmit: () => void }

/** Declining takes the den off the household, so nothing else records the decision. */
export default function RowAdmission(props: Props): React.ReactElement {
  const { admission, isDisabled, onAdmit } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const formatDens = useFormatDens()
  const isNarrowScreen = useIsNarrowScreen()
  const packId = useAppSelector(selectPackProfile).id
  const member = useAppSelector((state) =>
    selectActiveMembers(state, packId).find(
      ({ householdId }) => householdId === admission.householdId,
    ),
  )
  const labels = { den: formatDens([admission.denId]), names: formatAdmissionNames(admission) }

  function confirmDecline({ dens, id: memberId }: Member): void {
    const otherDens = (dens ?? []).filter(({ denId }) => denId !== admission.denId)
    confirm({
      confirmLabel: t('chat.admissions.decline.confirm'),
      icon: UserX,
      isDestructive: true,
      message: t('chat.admissions.decline.message', labels),
      onConfirm: () => dispatch(updateHouseholdDens({ memberId, packId }, otherDens)),
      title: t('chat.admissions.decline.title', labels),
    })
  }

  return (
    <RowItem
      leading={!isNarrowScreen && <TileInitials name={admission.memberNames[0] ?? ''} />}
      title={labels.names}
      trailing={
        <Row gap={0}>
          {member && (
            <ButtonIcon
              color="textMuted"
              icon={X}
              isDisabled={isDisabled}
              label={t('chat.admissions.decline.label', labels)}
              onPress={() => confirmDecline(member)}
            />
          )}
          <ButtonAction
            accessibilityLabel={t('chat.admissions.admitLabel', labels)}
            isCompact
            isDisabled={isDisabled}
            label={t('chat.admissions.admit')}
            onPress={onAdmit}
            variant="tonal"
          />
        </Row>
      }
    />
  )
}
