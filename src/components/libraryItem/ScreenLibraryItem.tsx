import CopyPlus from 'lucide-react-native/icons/copy-plus'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Globe from 'lucide-react-native/icons/globe'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import { formatItemNotes } from '../../domain/library/copying'
import type { LibraryItem } from '../../domain/library/items'
import { formatBulletList, joinDetails, joinParagraphs } from '../../domain/text'
import { useServices } from '../../global/services/ServicesContext'
import { useAppSelector } from '../../redux/hooks'
import {
  selectHasUnsharedEdits,
  selectIsOwnItem,
  selectIsSharedByUser,
} from '../../redux/library/librarySelectors'
import CardPlanRequirements from '../adventures/CardPlanRequirements'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import ButtonIcon from '../kit/ButtonIcon'
import CardRows from '../kit/CardRows'
import { formatDuration } from '../kit/formatDuration'
import BannerEnglishOnly from '../languages/BannerEnglishOnly'
import ScreenLayout from '../layout/ScreenLayout'
import ScreenScroll from '../layout/ScreenScroll'
import RowRating from '../library/RowRating'
import SectionItemContent from '../library/SectionItemContent'
import { useItemAuthoring } from '../library/useItemAuthoring'
import { useItemMenu } from '../library/useItemMenu'
import { formatSupply } from '../preparation/preparationDisplay'
import HeroLibraryItem from './HeroLibraryItem'
import { useCopyToMeeting } from './useCopyToMeeting'

/** With `startsMeeting`, the main action creates a meeting, for `eventId` if it is given. */
type Props = { eventId?: string; item: LibraryItem; startsMeeting: boolean }

export default function ScreenLibraryItem(props: Props): React.ReactElement {
  const { eventId, item, startsMeeting } = props
  const { t } = useTranslation()
  const { share } = useServices()
  const showMenu = useItemMenu(item)
  const { previewSharing } = useItemAuthoring()
  const { copyToChosenMeeting, copyToNewMeeting } = useCopyToMeeting(item)
  const { errorMessage, runRequest } = useRequest()
  const isOwn = useAppSelector((state) => selectIsOwnItem(state, item.id))
  const isShared = useAppSelector((state) => selectIsSharedByUser(state, item.id))
  const hasUnsharedEdits = useAppSelector((state) => selectHasUnsharedEdits(state, item.id))

  function sendText(): Promise<void> {
    const blockTexts = item.blocks.flatMap(({ minutes, notes, supplies, title }) => [
      joinDetails(title, formatDuration(minutes)),
      formatBulletList(supplies.map((supply) => formatSupply({ ...supply, needs: [supply] }))),
      notes,
    ])
    return share.shareText(joinParagraphs(item.title, formatItemNotes(item), ...blockTexts))
  }

  return (
    <ScreenLayout
      actions={
        <>
          <ButtonIcon
            icon={Share}
            label={t('library.item.sendText')}
            onPress={() => runRequest(sendText)}
          />
          <ButtonIcon icon={Ellipsis} label={t('common.moreActions')} onPress={showMenu} />
        </>
      }
      footer={
        <ButtonAction
          flexGrow
          icon={CopyPlus}
          label={t(startsMeeting ? 'library.copy.usePlan' : 'library.copy.action')}
          onPress={startsMeeting ? () => copyToNewMeeting(eventId) : copyToChosenMeeting}
        />
      }
      hasHero>
      <ScreenScroll>
        <HeroLibraryItem item={item} />
        {item.author === null && <BannerEnglishOnly content="library" />}
        <BannerError message={errorMessage} />
        {isOwn && (!isShared || hasUnsharedEdits) && (
          <BannerNotice
            action={{
              label: t(isShared ? 'library.share.update' : 'library.share.action'),
              onPress: () => previewSharing(item),
            }}
            icon={Globe}
            message={t(isShared ? 'library.share.unsharedEdits' : 'library.share.invitation')}
            tone={isShared ? 'warning' : 'primary'}
          />
        )}
        <SectionItemContent content={item} />
        <CardPlanRequirements planId={item.id} />
        {!isOwn && (
          <CardRows>
            <RowRating itemId={item.id} title={t('library.rating.prompt')} />
          </CardRows>
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
