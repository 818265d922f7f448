import { useTranslation } from 'react-i18next'

import {
  DRAFT_TEMPLATES,
  type DraftField,
  type DraftKind,
  type DraftValues,
  isFieldRequired,
} from '../../domain/drafts/draftTemplates'
import Section from '../kit/Section'
import FieldDraft from './FieldDraft'
import type { DraftForm } from './useDraftForm'

type Props = { draft: DraftForm; isPost: boolean; kind: DraftKind; values: DraftValues }

export default function FormDraft(props: Props): React.ReactElement {
  const { draft, isPost, kind, values } = props
  const { eventFields, hasInviteLink } = DRAFT_TEMPLATES[kind]
  const { t } = useTranslation()

  function renderField(name: DraftField): React.ReactElement {
    const isRequired = isFieldRequired(kind, name, values)
    return (
      <FieldDraft control={draft.form.control} isRequired={isRequired} key={name} name={name} />
    )
  }

  return (
    <>
      {eventFields.map(renderField)}
      <Section title={t('drafts.sender')}>
        {renderField('packNumber')}
        {renderField('senderName')}
        {hasInviteLink && draft.hasInvite && !isPost && renderField('inviteLink')}
      </Section>
    </>
  )
}
