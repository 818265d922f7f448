import type { StaticScreenProps } from '@react-navigation/native'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import Share from 'lucide-react-native/icons/share'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import StateNotDownloaded from '../../components/home/StateNotDownloaded'
import BannerNotice from '../../components/kit/BannerNotice'
import ButtonIcon from '../../components/kit/ButtonIcon'
import CardSegment from '../../components/kit/CardSegment'
import Column from '../../components/kit/Column'
import { LIST_WINDOW_SIZE } from '../../components/kit/listWindow'
import PullToRefresh from '../../components/kit/PullToRefresh'
import SectionTitle from '../../components/kit/SectionTitle'
import StateMessage from '../../components/kit/StateMessage'
import { useScreenContentStyle } from '../../components/kit/useScreenContentStyle'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import CardReached from '../../components/notices/CardReached'
import HeroReach from '../../components/notices/HeroReach'
import RowUnreached from '../../components/notices/RowUnreached'
import { useNoticeContent } from '../../components/notices/useNoticeContent'
import { useShareNotice } from '../../components/notices/useShareNotice'
import BannerPlanShift from '../../components/yearPlan/BannerPlanShift'
import { filterReach, type NoticeSubject } from '../../domain/notices/reach'
import { useAppSelector } from '../../redux/hooks'
import { selectHouseholdReach } from '../../redux/notices/reachSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'

type Props = StaticScreenProps<NoticeSubject>

export default function WhoKnows(props: Props): React.ReactElement {
  const subject = props.route.params
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const shareNotice = useShareNotice()
  const content = useNoticeContent(subject)
  const rows = useAppSelector((state) => selectHouseholdReach(state, subject))
  const isOffline = useAppSelector(selectIsOffline)
  if (!content) {
    return <ScreenMissing {...t('notices.missing', { returnObjects: true })} />
  }
  const unreachedRows = filterReach(rows ?? [], 'unreached')
  const header = (
    <Column gap={12}>
      <HeroReach content={content} rows={rows ?? []} />
      {content.isUnsent && !isOffline && (
        <BannerNotice icon={CloudUpload} message={t('notices.unsent.online')} />
      )}
      {!rows && <StateNotDownloaded />}
      {unreachedRows.length > 0 && <SectionTitle title={t('notices.unreached')} />}
      {rows && unreachedRows.length === 0 && (
        <StateMessage
          icon={rows.length > 0 ? PartyPopper : Users}
          {...t(rows.length > 0 ? 'notices.allReached' : 'notices.noFamilies', {
            returnObjects: true,
          })}
        />
      )}
    </Column>
  )
  const footer = (
    <Column gap={12} style={styles.footer}>
      <CardReached rows={rows ?? []} subject={subject} />
      {content.events.map(({ id, record, title }) => (
        <BannerPlanShift event={record} key={id} title={title} />
      ))}
    </Column>
  )
  return (
    <ScreenLayout
      actions={
        <ButtonIcon
          icon={Share}
          label={t('sharing.share')}
          onPress={() => shareNotice(content.formatText())}
        />
      }
      hasHero
      title={t('notices.title')}>
      <FlatList
        ListFooterComponent={footer}
        ListHeaderComponent={header}
        contentContainerStyle={contentStyle}
        data={unreachedRows}
        keyExtractor={({ household }) => household.id}
        refreshControl={<PullToRefresh />}
        renderItem={({ index, item }) => (
          <CardSegment isFirst={index === 0} isLast={index === unreachedRows.length - 1}>
            <RowUnreached content={content} row={item} />
          </CardSegment>
        )}
        windowSize={LIST_WINDOW_SIZE}
      />
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({ footer: { paddingTop: 12 } })
