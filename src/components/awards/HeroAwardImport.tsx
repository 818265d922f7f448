import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'

import AppText from '../kit/AppText'
import BannerNotice from '../kit/BannerNotice'
import CardStats, { type Stat } from '../kit/CardStats'
import Column from '../kit/Column'
import ScreenHero from '../layout/ScreenHero'

type Props = {
  awardCount: number
  duplicateCount: number
  incompleteRowNumbers: readonly number[]
  meetingTitle: string
  newScoutCount: number
}

export default function HeroAwardImport(props: Props): React.ReactElement {
  const { awardCount, duplicateCount, incompleteRowNumbers, meetingTitle, newScoutCount } = props
  const { t } = useTranslation()
  const stats: Stat[] = [
    { color: 'success', label: t('awards.import.groups.new'), value: String(awardCount) },
    {
      color: 'primary',
      label: t('awards.import.newScouts', { count: newScoutCount }),
      value: String(newScoutCount),
    },
    { color: 'textMuted', label: t('awards.import.duplicates'), value: String(duplicateCount) },
  ]
  return (
    <Column>
      <ScreenHero card={<CardStats stats={stats} />}>
        <AppText align="center" color="onHeaderMuted" variant="detail">
          {meetingTitle}
        </AppText>
      </ScreenHero>
      {incompleteRowNumbers.length > 0 && (
        <BannerNotice
          icon={TriangleAlert}
          message={t('awards.import.incompleteRows', {
            count: incompleteRowNumbers.length,
            rowNumber: incompleteRowNumbers[0],
          })}
        />
      )}
      {newScoutCount > 0 && (
        <BannerNotice icon={UserPlus} message={t('awards.import.newScoutNotice')} tone="primary" />
      )}
    </Column>
  )
}
