import { useCallback, useEffect, useRef, useState } from 'react'

import {
  CalendarError,
  type CalendarErrorReason,
} from '../../domain/calendar/parsing/CalendarError'
import { MAX_IMPORT_BYTES } from '../../domain/limits'
import type { DownloadProgress } from '../../global/services/Services'
import { useServices } from '../../global/services/ServicesContext'
import {
  type CalendarInput,
  chooseImportSource,
  type ImportPreview,
  previewImport,
} from '../../redux/calendarImport/calendarImportThunks'
import { useAppDispatch } from '../../redux/hooks'

type LoadState =
  | { status: 'idle' }
  | { status: 'loading'; progress?: DownloadProgress }
  | { status: 'failed'; reason: CalendarErrorReason; url?: string }
  | { status: 'loaded'; preview: ImportPreview }

type CalendarLoader = {
  state: LoadState
  chooseSource: (preview: ImportPreview, sourceId: string | null) => Promise<void>
  loadCalendar: (input: CalendarInput) => Promise<void>
  pickFile: () => Promise<void>
  /** Cancels any load in progress and returns to the idle state. */
  resetLoader: () => void
}

export function useCalendarLoader(): CalendarLoader {
  const dispatch = useAppDispatch()
  const { filePicker } = useServices()
  const [state, setState] = useState<LoadState>({ status: 'idle' })
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  const loadCalendar = useCallback(
    async (input: CalendarInput) => {
      controllerRef.current?.abort()
      controllerRef.current = new AbortController()
      const { signal } = controllerRef.current
      function onProgress(progress: DownloadProgress): void {
        setState((current) => (current.status === 'loading' ? { ...current, progress } : current))
      }

      setState({ status: 'loading' })
      const result = await dispatch(previewImport(input, { onProgress, signal })).then(
        (preview): LoadState => ({ status: 'loaded', preview }),
        (error: unknown): LoadState => ({
          status: 'failed',
          reason: error instanceof CalendarError ? error.reason : 'notCalendar',
          url: 'url' in input ? input.url : undefined,
        }),
      )
      if (!signal.aborted) {
        setState(result)
      }
    },
    [dispatch],
  )

  async function chooseSource(preview: ImportPreview, sourceId: string | null): Promise<void> {
    setState({ status: 'loaded', preview: await dispatch(chooseImportSource(preview, sourceId)) })
  }

  async function pickFile(): Promise<void> {
    const result = await filePicker.pickFile({ maxBytes: MAX_IMPORT_BYTES }).catch(() => undefined)
    if (result?.status === 'picked') {
      await loadCalendar(result)
    } else if (result?.status !== 'canceled') {
      setState({ status: 'failed', reason: result?.status ?? 'fileAccess' })
    }
  }

  function resetLoader(): void {
    controllerRef.current?.abort()
    setState({ status: 'idle' })
  }

  return { state, chooseSource, loadCalendar, pickFile, resetLoader }
}
