import CalendarIcon from 'lucide-react-native/icons/calendar'
import { useTranslation } from 'react-i18next'

import type { DraftKind } from '../../domain/drafts/draftTemplates'
import { getEntryTone } from '../calendar/eventTypeStyles'
import { formatDen, getRankTone } from '../dens/denDisplay'
import FormField from '../forms/FormField'
import CardRows from '../kit/CardRows'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import RowItem from '../kit/RowItem'
import TileDate from '../kit/TileDate'
import TileIcon from '../kit/TileIcon'
import BannerCancellation from './BannerCancellation'
import type { DraftForm } from './useDraftForm'

type Props = { draft: DraftForm; kind: DraftKind }

/** Chooses what fills in a draft: a den for "This week", and an event for the others. */
export default function InputDraftSubject(props: Props): React.ReactElement | null {
  const { draft, kind } = props
  const { chooseDen, chooseEntry, denIds, dens, entry, form, hasEntries } = draft
  const { t } = useTranslation()
  if (kind === 'week') {
    return dens.length > 0 ? (
      <FormField label={t('drafts.audience')}>
        <ChipRow>
          <Chip
            isSelected={denIds.length === 0}
            label={t('drafts.wholePack')}
            onPress={() => chooseDen(undefined)}
          />
          {dens.map((den) => (
            <Chip
              isSelected={denIds.includes(den.id)}
              key={den.id}
              label={formatDen(den)}
              onPress={() => chooseDen(den.id)}
              tone={getRankTone(den.rank)}
            />
          ))}
        </ChipRow>
      </FormField>
    ) : null
  }
  return hasEntries ? (
    <>
      <CardRows>
        <RowItem
          detail={t(entry ? 'drafts.picker.change' : 'drafts.picker.detail')}
          leading={
            entry ? (
              <TileDate caption="shortMonth" date={entry.startDate} tone={getEntryTone(entry)} />
            ) : (
              <TileIcon icon={CalendarIcon} />
            )
          }
          onPress={chooseEntry}
          title={entry?.title ?? t('drafts.picker.title')}
        />
      </CardRows>
      {kind === 'cancellation' && entry && <BannerCancellation eventId={entry.id} form={form} />}
    </>
  ) : null
}
