import type { StaticScreenProps } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import FormCalendarLink from '../../components/calendarImport/FormCalendarLink'
import ImportReview from '../../components/calendarImport/ImportReview'
import SectionImportHelp from '../../components/calendarImport/SectionImportHelp'
import SectionSavedSources from '../../components/calendarImport/SectionSavedSources'
import SourceQuestion from '../../components/calendarImport/SourceQuestion'
import StateImportFailed from '../../components/calendarImport/StateImportFailed'
import StateImportProgress from '../../components/calendarImport/StateImportProgress'
import { useCalendarLoader } from '../../components/calendarImport/useCalendarLoader'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'

/** `sourceId` names a link source to refresh on opening. */
type Props = StaticScreenProps<{ sourceId?: string } | undefined>

export default function CalendarImport({ route }: Props): React.ReactElement {
  const { t } = useTranslation()
  const { chooseSource, loadCalendar, pickFile, resetLoader, state } = useCalendarLoader()
  // Held here, so that the entered link persists after a canceled or failed download.
  const [linkText, setLinkText] = useState('')
  const initialUrl = useAppSelector(
    (rootState) => selectRecord(rootState, 'calendarSource', route.params?.sourceId)?.url,
  )

  useEffect(() => {
    if (initialUrl) {
      loadCalendar({ url: initialUrl })
    }
  }, [initialUrl, loadCalendar])

  function loadLink(url: string): void {
    loadCalendar({ url })
  }

  if (state.status === 'loaded') {
    const { preview } = state
    return preview.plan.possibleSources.length > 0 ? (
      <SourceQuestion
        onChoose={(sourceId) => chooseSource(preview, sourceId)}
        sources={preview.plan.possibleSources}
      />
    ) : (
      <ImportReview key={preview.plan.source.id} preview={preview} />
    )
  }
  return (
    <ScreenLayout
      leading="close"
      offlineMessage={t('calendarImport.offline')}
      title={t('calendarImport.title')}>
      <ScreenScroll key={state.status}>
        {state.status === 'idle' && (
          <>
            <SectionSavedSources onLoadLink={loadLink} onPickFile={pickFile} />
            <FormCalendarLink
              onChangeText={setLinkText}
              onLoadLink={loadLink}
              onPickFile={pickFile}
              text={linkText}
            />
            <SectionImportHelp />
          </>
        )}
        {state.status === 'loading' && (
          <StateImportProgress onCancel={resetLoader} progress={state.progress} />
        )}
        {state.status === 'failed' && (
          <StateImportFailed
            onEditLink={resetLoader}
            onLoadLink={loadLink}
            onPickFile={pickFile}
            reason={state.reason}
            url={state.url}
          />
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
