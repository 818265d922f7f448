import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import type { CalendarLink, Membership } from '../../generated/api'
import { loadSubscriptionLink, replaceSubscriptionLink } from '../../redux/calendar/calendarThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useQuery } from '../hooks/useQuery'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import BannerNotice from '../kit/BannerNotice'
import ButtonLink from '../kit/ButtonLink'
import RowCheckbox from '../kit/RowCheckbox'
import StateLoading from '../kit/StateLoading'
import ModalSheet from '../sheets/ModalSheet'
import { useConfirm } from '../sheets/useConfirm'
import SectionSubscriptionUrl from './SectionSubscriptionUrl'
import { useFormatDenFilter } from './useFormatDenFilter'

type Props = { membership: Membership; onClose: () => void }

export default function ModalSubscription(props: Props): React.ReactElement {
  const { dens, ledDenIds, pack, role } = props.membership
  const { t } = useTranslation()
  const formatDenFilter = useFormatDenFilter()
  const today = useToday()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const isOffline = useAppSelector(selectIsOffline)
  const { data, errorMessage, reload } = useQuery(pack.id, loadSubscriptionLink(pack.id))
  const [replacementLink, setReplacementLink] = useState<CalendarLink>()
  const link = replacementLink ?? data
  const [isFilteredByDen, setIsFilteredByDen] = useState(role === 'parent' && dens !== null)

  function requestReplacement(): void {
    confirm({
      confirmLabel: t('calendar.subscription.replace'),
      icon: RefreshCw,
      isDestructive: true,
      message: t('calendar.subscription.replaceMessage'),
      onConfirm: async () => setReplacementLink(await dispatch(replaceSubscriptionLink(pack.id))),
      title: t('calendar.subscription.replaceTitle'),
    })
  }

  return (
    <ModalSheet onDismiss={props.onClose} title={t('calendar.subscription.title')}>
      <AppText color="textMuted">{t('calendar.subscription.message')}</AppText>
      {errorMessage !== undefined && (
        <BannerNotice
          action={{ label: t('common.tryAgain'), onPress: reload }}
          message={errorMessage}
          tone="danger"
        />
      )}
      {!link && errorMessage === undefined && <StateLoading rowCount={2} />}
      {link && (
        <>
          {dens !== null && (
            <RowCheckbox
              detail={formatDenFilter([...listHouseholdDenIds(dens), ...ledDenIds], today)}
              isChecked={isFilteredByDen}
              isOutlined
              onChange={setIsFilteredByDen}
              title={t('calendar.subscription.ownDens')}
            />
          )}
          <SectionSubscriptionUrl url={isFilteredByDen ? link.densUrl : link.packUrl} />
          <ButtonLink
            color="danger"
            icon={RefreshCw}
            isDisabled={isOffline}
            label={t('calendar.subscription.replace')}
            onPress={requestReplacement}
          />
        </>
      )}
    </ModalSheet>
  )
}
