import { useTranslation } from 'react-i18next'
import { SectionList } from 'react-native'

import { BUILT_IN_TEMPLATES } from '../../domain/library/builtInTemplates'
import { matchesQuery } from '../../domain/text'
import type { Template } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectTemplates } from '../../redux/meetings/meetingSelectors'
import { useScrollToTopRef } from '../hooks/useScrollToTopRef'
import ListGap from '../kit/ListGap'
import SectionTitle from '../kit/SectionTitle'
import StateNoResults from '../kit/StateNoResults'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import CardTemplate from './CardTemplate'

type Props = {
  /** The event that the new meeting is for. */
  eventId?: string
  header?: React.ReactElement
  query?: string
}

export default function ListTemplates(props: Props): React.ReactElement {
  const { eventId, header, query = '' } = props
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const savedTemplates = useAppSelector(selectTemplates)
  const isMatch = (template: Template): boolean => matchesQuery(template.title, query)
  const sections = [
    { key: 'saved' as const, data: savedTemplates.filter(isMatch) },
    { key: 'builtIn' as const, data: BUILT_IN_TEMPLATES.filter(isMatch) },
  ]

  const listRef = useScrollToTopRef<SectionList<Template, (typeof sections)[number]>>()
  return (
    <SectionList
      ItemSeparatorComponent={ListGap}
      ListEmptyComponent={<StateNoResults query={query} />}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      ref={listRef}
      renderItem={({ item }) => <CardTemplate eventId={eventId} template={item} />}
      renderSectionHeader={({ section }) => (
        <SectionTitle title={t(`meetings.templates.${section.key}`)} variant="overline" />
      )}
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
    />
  )
}
