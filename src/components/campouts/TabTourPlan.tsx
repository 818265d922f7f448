import type { LucideIcon } from 'lucide-react-native'
import Car from 'lucide-react-native/icons/car'
import House from 'lucide-react-native/icons/house'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import Signpost from 'lucide-react-native/icons/signpost'
import { useTranslation } from 'react-i18next'

import type { Tone } from '../../global/theme/colors'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import ScreenScroll from '../layout/ScreenScroll'
import { useShowSheet } from '../sheets/useShowSheet'
import TagUnsent from '../sync/TagUnsent'
import ModalTourPlan from './ModalTourPlan'
import { listTourFields, type TourFieldId } from './tourFields'
import type { CampoutTabProps } from './types'

const FIELD_STYLES: Record<TourFieldId, { icon: LucideIcon; tone: Tone }> = {
  departure: { icon: Signpost, tone: 'primary' },
  destination: { icon: MapPin, tone: 'success' },
  drivers: { icon: Car, tone: 'purple' },
  emergencyContact: { icon: Phone, tone: 'danger' },
  return: { icon: House, tone: 'primary' },
}

export default function TabTourPlan(props: CampoutTabProps): React.ReactElement {
  const { campout, eventTrip, header } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const fields = listTourFields(
    campout,
    eventTrip,
    useClockFormat(),
    useAppSelector(selectTimeZone),
  )

  function editField(fieldId: TourFieldId): void {
    showSheet((close) => (
      <ModalTourPlan
        campout={campout}
        eventTrip={eventTrip}
        focusedFieldId={fieldId}
        onClose={close}
      />
    ))
  }

  return (
    <ScreenScroll>
      {header}
      <CardRows>
        {fields.map(({ id, label, value }) => (
          <RowItem
            detail={value || t('campouts.tour.notSet')}
            key={id}
            leading={<TileIcon {...FIELD_STYLES[id]} />}
            onPress={() => editField(id)}
            title={label}
          />
        ))}
      </CardRows>
      <TagUnsent recordIds={[campout.id]} />
      <AppText color="textMuted" variant="detail">
        {t('campouts.tour.disclaimer')}
      </AppText>
    </ScreenScroll>
  )
}
