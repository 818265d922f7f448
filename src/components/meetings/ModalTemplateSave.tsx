import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_TITLE_LENGTH } from '../../domain/limits'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { normalizeText } from '../../domain/text'
import type { Template } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectTemplates } from '../../redux/meetings/meetingSelectors'
import { saveAsTemplate, updateTemplate } from '../../redux/meetings/templateThunks'
import FieldText from '../forms/FieldText'
import ModalSearchList from '../forms/ModalSearchList'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import RowItem from '../kit/RowItem'
import ModalForm from '../sheets/ModalForm'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatPlanSize } from './formatPlanSize'

type Props = { meeting: ResolvedMeeting; onClose: () => void }

/** Saves a meeting's blocks as a new template, or over a saved one. */
export default function ModalTemplateSave(props: Props): React.ReactElement {
  const { meeting, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const templates = useAppSelector(selectTemplates)
  const { control, formState, handleSubmit } = useForm({ defaultValues: { title: meeting.title } })
  const titleKey = normalizeText(useWatch({ control, name: 'title' }))
  const matchingTemplate = templates.find(({ title }) => normalizeText(title) === titleKey)

  function replaceBlocks(template: Template): void {
    dispatch(updateTemplate(template, meeting.id))
    onClose()
  }

  const submitForm = handleSubmit(({ title }) => {
    if (matchingTemplate) {
      replaceBlocks(matchingTemplate)
    } else if (dispatch(saveAsTemplate(meeting.id, title.trim()))) {
      onClose()
    }
  })

  async function chooseTemplate(): Promise<void> {
    const chosenTemplate = await showSheet<Template>((close) => (
      <ModalSearchList
        getSearchText={({ title }) => title}
        items={templates}
        onDismiss={close}
        renderRow={(template) => (
          <RowItem
            detail={formatPlanSize(template.blocks)}
            onPress={() => close(template)}
            title={template.title}
          />
        )}
        title={t('meetings.templates.chooseTitle')}
      />
    ))
    if (chosenTemplate) {
      replaceBlocks(chosenTemplate)
    }
  }

  return (
    <ModalForm
      footer={
        <>
          <ButtonAction
            label={t(matchingTemplate ? 'meetings.templates.update' : 'meetings.templates.save')}
            onPress={submitForm}
          />
          {templates.length > 0 && (
            <ButtonAction
              label={t('meetings.templates.choose')}
              onPress={chooseTemplate}
              variant="plain"
            />
          )}
        </>
      }
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('meetings.menu.saveTemplate')}>
      <FieldText
        autoCapitalize="words"
        control={control}
        hint={matchingTemplate && t('meetings.templates.nameInUse')}
        label={t('meetings.templates.name')}
        maxLength={MAX_TITLE_LENGTH}
        name="title"
        requiredMessage={t('meetings.templates.nameRequired')}
        returnKeyType="done"
      />
      <AppText color="textMuted" variant="detail">
        {t('meetings.templates.contents')}
      </AppText>
    </ModalForm>
  )
}
