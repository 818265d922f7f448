import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import BellRing from 'lucide-react-native/icons/bell-ring'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import Heart from 'lucide-react-native/icons/heart'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import Tent from 'lucide-react-native/icons/tent'
import { useTranslation } from 'react-i18next'

import AppText from '../../components/kit/AppText'
import CardRows from '../../components/kit/CardRows'
import RowItem from '../../components/kit/RowItem'
import TileIcon from '../../components/kit/TileIcon'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { DRAFT_KINDS, type DraftKind } from '../../domain/drafts/draftTemplates'
import type { Tone } from '../../global/theme/colors'

const KIND_STYLES: Record<DraftKind, { icon: LucideIcon; tone: Tone }> = {
  week: { icon: CalendarRange, tone: 'warning' },
  reminder: { icon: BellRing, tone: 'primary' },
  welcome: { icon: PartyPopper, tone: 'orange' },
  campout: { icon: Tent, tone: 'success' },
  volunteers: { icon: HandHelping, tone: 'teal' },
  cancellation: { icon: CalendarX, tone: 'danger' },
  thanks: { icon: Heart, tone: 'purple' },
}

export default function Drafts(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const templateCard = (
    <CardRows>
      {DRAFT_KINDS.map((kind) => (
        <RowItem
          detail={t(`drafts.kinds.${kind}.detail`)}
          key={kind}
          leading={<TileIcon {...KIND_STYLES[kind]} />}
          onPress={() => navigation.navigate('DraftEditor', { kind })}
          title={t(`drafts.kinds.${kind}.title`)}
        />
      ))}
    </CardRows>
  )
  return (
    <ScreenLayout hasHero title={t('drafts.title')}>
      <ScreenScroll>
        <ScreenHero card={templateCard}>
          <AppText align="center" color="onHeaderMuted" variant="detail">
            {t('drafts.introduction')}
          </AppText>
        </ScreenHero>
      </ScreenScroll>
    </ScreenLayout>
  )
}
