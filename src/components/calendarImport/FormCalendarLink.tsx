import FileUp from 'lucide-react-native/icons/file-up'
import LinkIcon from 'lucide-react-native/icons/link'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { normalizeCalendarUrl } from '../../domain/calendarImport/calendarUrl'
import { useAppSelector } from '../../redux/hooks'
import InputText from '../forms/InputText'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'
import Section from '../kit/Section'

type Props = {
  onChangeText: (text: string) => void
  onLoadLink: (url: string) => void
  onPickFile: () => void
  text: string
}

export default function FormCalendarLink(props: Props): React.ReactElement {
  const { onChangeText, onLoadLink, onPickFile, text } = props
  const { t } = useTranslation()
  const hasNetwork = useAppSelector((state) => state.status.hasNetwork)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const url = normalizeCalendarUrl(text)

  function submitLink(): void {
    setIsSubmitted(true)
    if (url) {
      onLoadLink(url)
    }
  }

  return (
    <Section title={t('calendarImport.add.title')}>
      <Column gap={12}>
        <AppText color="textMuted">{t('calendarImport.add.intro')}</AppText>
        <InputText
          autoCapitalize="none"
          autoCorrect={false}
          error={isSubmitted && !url ? t('calendarImport.add.invalidLink') : undefined}
          inputMode="url"
          label={t('calendarImport.add.link')}
          onChangeText={onChangeText}
          onSubmitEditing={submitLink}
          placeholder={t('calendarImport.add.linkPlaceholder')}
          returnKeyType="go"
          value={text}
        />
        <ButtonAction
          icon={LinkIcon}
          isDisabled={!hasNetwork}
          label={t('calendarImport.add.submit')}
          onPress={submitLink}
        />
        <ButtonAction
          icon={FileUp}
          label={t('calendarImport.chooseFile')}
          onPress={onPickFile}
          variant="tonal"
        />
      </Column>
    </Section>
  )
}
