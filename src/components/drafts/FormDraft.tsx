import { useNavigation } from '@react-navigation/native'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import { useTranslation } from 'react-i18next'

import {
  DRAFT_TEMPLATES,
  type DraftField,
  type DraftKind,
  type DraftValues,
  isFieldRequired,
} from '../../domain/drafts/draftTemplates'
import { getEntryTone } from '../calendar/eventTypeStyles'
import BannerNotice from '../kit/BannerNotice'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileDate from '../kit/TileDate'
import TileIcon from '../kit/TileIcon'
import ScreenScroll from '../layout/ScreenScroll'
import FieldDraft from './FieldDraft'
import type { DraftForm } from './useDraftForm'

type Props = { draft: DraftForm; kind: DraftKind; values: DraftValues }

export default function FormDraft(props: Props): React.ReactElement {
  const { draft, kind, values } = props
  const { chooseEntry, entry, form, hasEntries, hasInvite } = draft
  const { eventFields, hasInviteLink } = DRAFT_TEMPLATES[kind]
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isActiveEvent = entry && entry.type !== 'meeting' && !entry.isCanceled

  function renderField(name: DraftField): React.ReactElement {
    const isRequired = isFieldRequired(kind, name, values)
    return <FieldDraft control={form.control} isRequired={isRequired} key={name} name={name} />
  }

  return (
    <ScreenScroll>
      {hasEntries && (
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
      )}
      {kind === 'cancellation' && isActiveEvent && (
        <BannerNotice
          action={{
            label: t('drafts.notCanceled.action'),
            onPress: () => navigation.navigate('EventDetail', { eventId: entry.id }),
          }}
          message={t('drafts.notCanceled.message')}
        />
      )}
      {eventFields.map(renderField)}
      <Section title={t('drafts.sender')}>
        {renderField('packNumber')}
        {renderField('senderName')}
        {hasInviteLink && hasInvite && renderField('inviteLink')}
      </Section>
    </ScreenScroll>
  )
}
