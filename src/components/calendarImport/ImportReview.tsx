import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getDefaultChoices } from '../../domain/calendarImport/buildImportChanges'
import { selectCanApplyImport } from '../../redux/calendarImport/calendarImportSelectors'
import { applyImport, type ImportPreview } from '../../redux/calendarImport/calendarImportThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'
import { yieldToUi } from '../../redux/yieldToUi'
import { useCloseScreen } from '../hooks/useCloseScreen'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'
import ScreenLayout from '../layout/ScreenLayout'
import ListImportChanges from './ListImportChanges'

type Props = { preview: ImportPreview }

export default function ImportReview(props: Props): React.ReactElement {
  const { preview } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const closeScreen = useCloseScreen()
  const { errorMessage, isPending, runRequest } = useRequest()
  const canApply = useAppSelector(selectCanApplyImport)
  const [choices, setChoices] = useState(() => getDefaultChoices(preview.plan))
  const changeCount = choices.checkedIds.size + preview.plan.changed.length

  async function applyChoices(): Promise<void> {
    await dispatch(applyImport(preview, choices))
    if (changeCount > 0) {
      dispatch(toastShown(t('calendarImport.review.applied', { count: changeCount })))
    }
    await yieldToUi()
    closeScreen()
  }

  return (
    <ScreenLayout
      footer={
        <Column flexGrow>
          <BannerError message={errorMessage} />
          <ButtonAction
            isDisabled={!canApply}
            isLoading={isPending}
            label={
              changeCount > 0
                ? t('calendarImport.review.apply', { count: changeCount })
                : t('common.done')
            }
            onPress={() => runRequest(applyChoices)}
          />
        </Column>
      }
      hasHero
      leading="close"
      title={t('calendarImport.review.title')}>
      <ListImportChanges choices={choices} onChange={setChoices} preview={preview} />
    </ScreenLayout>
  )
}
