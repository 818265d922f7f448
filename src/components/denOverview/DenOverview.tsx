import Ellipsis from 'lucide-react-native/icons/ellipsis'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Users from 'lucide-react-native/icons/users'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { formatProgramYear, getProgramYear } from '../../domain/dens/programYear'
import type { DenYear } from '../../domain/progress/denYear'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import HeroIllustrated from '../brand/HeroIllustrated'
import { formatDen } from '../dens/denDisplay'
import { useToday } from '../hooks/useToday'
import ButtonIcon from '../kit/ButtonIcon'
import PullToRefresh from '../kit/PullToRefresh'
import DeferredContent from '../layout/DeferredContent'
import HeroDetail from '../layout/HeroDetail'
import HeroTitle from '../layout/HeroTitle'
import ScreenLayout from '../layout/ScreenLayout'
import ScreenScroll from '../layout/ScreenScroll'
import BannerUncredited from '../progress/BannerUncredited'
import CardDenAdventures from '../progress/CardDenAdventures'
import CardDenTasks from '../progress/CardDenTasks'
import ButtonDenChat from './ButtonDenChat'
import CardPublishPlans from './CardPublishPlans'
import SectionDenMeetings from './SectionDenMeetings'
import SectionLastYear from './SectionLastYear'
import { useDenMenu } from './useDenMenu'

type Props = { denYear: DenYear }

/** The den page of one program year. */
export default memo(function DenOverview(props: Props): React.ReactElement {
  const { denYear } = props
  const { den, rank, scoutCount, year } = denYear
  const { t } = useTranslation()
  const showMenu = useDenMenu(denYear)
  const { yearStartMonth } = useAppSelector(selectPackProfile)
  const currentYear = getProgramYear(useToday(), yearStartMonth)
  const name = formatDen(den)
  return (
    <ScreenLayout
      actions={
        <>
          <ButtonDenChat denId={den.id} />
          <ButtonIcon icon={Ellipsis} label={t('common.moreActions')} onPress={showMenu} />
        </>
      }
      hasHero>
      <ScreenScroll contentContainerStyle={styles.content} refreshControl={<PullToRefresh />}>
        <HeroIllustrated
          card={rank && <CardDenAdventures denYear={denYear} />}
          illustration="signpost">
          <HeroTitle title={rank && !den.label ? t('progress.den.title', { rank: name }) : name} />
          <HeroDetail
            icon={Users}
            text={joinDetails(
              year !== currentYear && formatProgramYear(year),
              rank && t(`dens.grades.${rank}`),
              t('progress.scoutCount', { count: scoutCount }),
            )}
          />
          {den.crossedOverOn !== null && (
            <HeroDetail
              icon={GraduationCap}
              text={t('dens.end.ended', { date: formatDate(den.crossedOverOn, 'monthDayYear') })}
            />
          )}
        </HeroIllustrated>
        <SectionDenMeetings denYear={denYear} />
        <DeferredContent>
          <BannerUncredited denYear={denYear} />
          <CardDenTasks denYear={denYear} />
          <CardPublishPlans denYear={denYear} />
          <SectionLastYear denYear={denYear} />
        </DeferredContent>
      </ScreenScroll>
    </ScreenLayout>
  )
})

const styles = StyleSheet.create({ content: { gap: 10 } })
