import { useTranslation } from 'react-i18next'

import type { Event } from '../../generated/api'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useEventOptions } from './useEventOptions'

type Props = { event: Event }

/** The options that a leader has added to the event. Each row opens its form. */
export default function SectionEventOptions(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const rows = useEventOptions(props.event).flatMap(({ icon, label, onPress, summary, tone }) =>
    summary ? (
      <RowItem
        key={label}
        {...summary}
        leading={<TileIcon icon={icon} tone={tone} />}
        onPress={onPress}
      />
    ) : (
      []
    ),
  )
  return rows.length > 0 ? (
    <Section title={t('events.forFamilies')}>
      <CardRows>{rows}</CardRows>
    </Section>
  ) : null
}
