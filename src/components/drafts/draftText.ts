import type { DraftKind, DraftValues } from '../../domain/drafts/draftTemplates'
import { formatTitledList, joinLines, joinParagraphs, parseBulletList } from '../../domain/text'
import type { Language } from '../../generated/api'
import { i18n, runInLanguage } from '../../global/translations/i18n'

const LANGUAGE_SEPARATOR = '\n\n———\n\n'

export type DraftVersion = { language: Language; values: DraftValues }

const PARAGRAPH_BUILDERS: Record<DraftKind, (values: DraftValues, isPost: boolean) => string[]> = {
  week: (values) => [
    i18n.t(values.denName ? 'drafts.text.week.denGreeting' : 'drafts.text.greeting', values),
    values.agenda,
    values.inviteLink && i18n.t('drafts.text.rsvpInvite', values),
  ],
  reminder: (values) => [
    i18n.t('drafts.text.greeting', values),
    i18n.t('drafts.text.reminder.opening', values),
    formatDateAndLocation(values),
    values.details,
    i18n.t('drafts.text.reminder.request'),
    values.inviteLink && i18n.t('drafts.text.rsvpInvite', values),
  ],
  welcome: (values) => [
    i18n.t('drafts.text.welcome.greeting', values),
    i18n.t('drafts.text.welcome.opening'),
    values.eventName &&
      joinLines(i18n.t('drafts.text.welcome.event', values), formatDateAndLocation(values)),
    values.inviteLink && i18n.t('drafts.text.welcome.invite', values),
    i18n.t('drafts.text.welcome.request'),
  ],
  campout: (values) => [
    i18n.t('drafts.text.greeting', values),
    i18n.t('drafts.text.campout.opening', values),
    formatDateAndLocation(values),
    values.details,
    formatTitledList(
      i18n.t('drafts.text.campout.packingList'),
      parseBulletList(values.packingList),
    ),
    i18n.t('drafts.text.campout.request'),
    values.inviteLink && i18n.t('drafts.text.rsvpInvite', values),
  ],
  volunteers: (values, isPost) => [
    i18n.t('drafts.text.greeting', values),
    i18n.t('drafts.text.volunteers.opening', values),
    formatDateAndLocation(values),
    formatTitledList(i18n.t('drafts.text.volunteers.tasks'), parseBulletList(values.tasks)),
    values.inviteLink
      ? i18n.t('drafts.text.volunteers.invite', values)
      : i18n.t(`drafts.text.volunteers.${isPost ? 'signUp' : 'request'}`),
  ],
  cancellation: (values) => [
    i18n.t('drafts.text.greeting', values),
    i18n.t('drafts.text.cancellation.opening', values),
    values.reason && i18n.t('drafts.text.cancellation.reason', values),
    i18n.t('drafts.text.cancellation.request'),
  ],
  thanks: (values) => [
    i18n.t('drafts.text.greeting', values),
    i18n.t('drafts.text.thanks.opening', values),
    values.highlight,
    i18n.t('drafts.text.thanks.volunteers'),
  ],
}

/**
 * Builds one message that has each of `versions` in turn. Its first line announces the later
 * languages, because a notification shows only the start of a message.
 */
export function formatDraftVersions(
  kind: DraftKind,
  versions: readonly DraftVersion[],
  options: { isPost: boolean },
): string {
  const languageNotices = versions
    .slice(1)
    .map(({ language }) => runInLanguage(language, () => i18n.t('drafts.text.languageBelow')))
  const texts = versions.map(({ language, values }) =>
    runInLanguage(language, () => formatDraft(kind, values, options)),
  )
  return joinLines(...languageNotices, texts.join(LANGUAGE_SEPARATOR))
}

/**
 * Builds one version. A blank optional value omits its paragraph. A post omits the invite link,
 * because parents' phones must not receive the invite code.
 */
export function formatDraft(kind: DraftKind, values: DraftValues, { isPost = false } = {}): string {
  const trimmedValues = trimValues(isPost ? { ...values, inviteLink: '' } : values)
  return joinParagraphs(
    ...PARAGRAPH_BUILDERS[kind](trimmedValues, isPost),
    joinLines(i18n.t(`drafts.text.${kind}.closing`), trimmedValues.senderName),
  )
}

function trimValues(values: DraftValues): DraftValues {
  const entries = Object.entries(values).map(([field, value]) => [field, value.trim()])
  return Object.fromEntries(entries)
}

function formatDateAndLocation(values: DraftValues): string {
  return joinLines(
    i18n.t('drafts.text.date', values),
    values.location && i18n.t('drafts.text.location', values),
  )
}
