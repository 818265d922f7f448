import DoorOpen from 'lucide-react-native/icons/door-open'
import { useTranslation } from 'react-i18next'

import { formatDenChannelName } from '../../components/chat/chatDisplay'
import RowAdmission from '../../components/chat/RowAdmission'
import { countHouseholds, useAdmissions } from '../../components/chat/useAdmissions'
import { useToday } from '../../components/hooks/useToday'
import AppText from '../../components/kit/AppText'
import BannerError from '../../components/kit/BannerError'
import ButtonAction from '../../components/kit/ButtonAction'
import Column from '../../components/kit/Column'
import ListGrouped from '../../components/kit/ListGrouped'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { groupBy } from '../../domain/collections'
import { listDens } from '../../domain/dens/denDirectory'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'

export default function DenAdmissions(): React.ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const directory = useAppSelector(selectDenDirectory)
  const isOffline = useAppSelector(selectIsOffline)
  const { admissions, errorMessage, isPending, submitAdmissions } = useAdmissions()
  const title = t('chat.admissions.title')

  if (admissions.length === 0) {
    return (
      <ScreenLayout title={title}>
        <ScreenScroll>
          <StateMessage
            {...t('chat.admissions.empty', { returnObjects: true })}
            icon={DoorOpen}
            tone="success"
          />
        </ScreenScroll>
      </ScreenLayout>
    )
  }
  const admissionsByDenId = groupBy(admissions, ({ denId }) => denId)
  const footer = (
    <Column flexGrow gap={8}>
      <BannerError message={errorMessage} />
      <ButtonAction
        isDisabled={isOffline}
        isLoading={isPending}
        label={t('chat.admissions.admitAll', { count: countHouseholds(admissions) })}
        onPress={() => submitAdmissions(admissions)}
      />
    </Column>
  )
  return (
    <ScreenLayout footer={footer} offlineMessage={t('chat.admissions.offline')} title={title}>
      <ListGrouped
        ListHeaderComponent={
          <AppText color="textMuted" variant="detail">
            {t('chat.admissions.explanation')}
          </AppText>
        }
        groups={listDens(directory, [...admissionsByDenId.keys()], today).map((den) => ({
          data: admissionsByDenId.get(den.id) ?? [],
          key: den.id,
          title: formatDenChannelName(den),
        }))}
        keyExtractor={({ id }) => id}
        renderRow={(admission) => (
          <RowAdmission
            admission={admission}
            isDisabled={isOffline || isPending}
            onAdmit={() => submitAdmissions([admission])}
          />
        )}
      />
    </ScreenLayout>
  )
}
