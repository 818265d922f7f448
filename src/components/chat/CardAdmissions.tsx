import { useNavigation } from '@react-navigation/native'
import DoorOpen from 'lucide-react-native/icons/door-open'
import { useTranslation } from 'react-i18next'

import { groupBy } from '../../domain/collections'
import { joinDetails } from '../../domain/text'
import type { PendingAdmission } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useFormatDens } from '../dens/useFormatDens'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'
import { formatAdmissionNames } from './chatDisplay'
import { countHouseholds, useAdmissions } from './useAdmissions'

/** `admissions` defaults to those of the whole pack. */
type Props = { admissions?: PendingAdmission[] }

export default function CardAdmissions(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDens = useFormatDens()
  const isOffline = useAppSelector(selectIsOffline)
  const { admissions: packAdmissions, errorMessage, isPending, submitAdmissions } = useAdmissions()
  const { admissions = packAdmissions } = props
  const count = countHouseholds(admissions)
  if (count === 0) {
    return null
  }
  const summaries = [...groupBy(admissions, formatAdmissionNames)].map(([names, entries]) =>
    t('chat.admissions.summary', { dens: formatDens(entries.map(({ denId }) => denId)), names }),
  )
  return (
    <>
      <CardPrompt
        icon={DoorOpen}
        message={joinDetails(...summaries)}
        title={t('chat.admissions.prompt', { count })}>
        <ButtonAction
          flexGrow
          isCompact
          label={t('chat.admissions.review')}
          onPress={() => navigation.navigate('DenAdmissions')}
          variant="tonal"
        />
        <ButtonAction
          flexGrow
          isCompact
          isDisabled={isOffline}
          isLoading={isPending}
          label={t('chat.admissions.admitAll', { count })}
          onPress={() => submitAdmissions(admissions)}
        />
      </CardPrompt>
      <BannerError message={errorMessage} />
    </>
  )
}
