import CalendarSearch from 'lucide-react-native/icons/calendar-search'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../kit/ButtonAction'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import ModalPrompt from '../sheets/ModalPrompt'
import { useShowSheet } from '../sheets/useShowSheet'

const PRODUCERS = ['scoutbook', 'google', 'apple', 'outlook'] as const

export default function SectionImportHelp(): React.ReactElement {
  const { t } = useTranslation()
  const showSheet = useShowSheet()

  function showHelp(producer: (typeof PRODUCERS)[number]): void {
    showSheet((close) => (
      <ModalPrompt
        footer={<ButtonAction label={t('common.done')} onPress={close} />}
        icon={CalendarSearch}
        message={t(`calendarImport.help.${producer}.steps`)}
        onDismiss={close}
        title={t(`calendarImport.help.${producer}.name`)}
      />
    ))
  }

  return (
    <Section title={t('calendarImport.help.title')}>
      <CardRows>
        {PRODUCERS.map((producer) => (
          <RowItem
            key={producer}
            onPress={() => showHelp(producer)}
            title={t(`calendarImport.help.${producer}.name`)}
          />
        ))}
      </CardRows>
    </Section>
  )
}
