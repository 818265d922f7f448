import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Template } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { deleteWithUndo } from '../../redux/planning/planningThunks'
import BarTimeline from '../blocks/BarTimeline'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import Column from '../kit/Column'
import Row from '../kit/Row'
import RowPlanBlock from '../library/RowPlanBlock'
import { sheetStyles } from '../sheets/ModalActions'
import ModalSheet from '../sheets/ModalSheet'
import { type CloseSheet, useShowSheet } from '../sheets/useShowSheet'
import { formatPlanSize } from './formatPlanSize'
import ModalTemplateRename from './ModalTemplateRename'

/** The result is the template, if the user chose to start a meeting from it. */
type Props = { onClose: CloseSheet<Template>; template: Template }

export default function ModalTemplatePreview(props: Props): React.ReactElement {
  const { onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const savedTemplate = useAppSelector((state) =>
    selectRecord(state, 'template', props.template.id),
  )
  const template = savedTemplate ?? props.template

  function showRenameForm(): void {
    showSheet((close) => <ModalTemplateRename onClose={close} template={template} />)
  }

  function deleteTemplate(): void {
    dispatch(deleteWithUndo('template', [template], t('meetings.templates.deleted')))
    onClose()
  }

  return (
    <ModalSheet
      footer={
        <ButtonAction label={t('meetings.templates.use')} onPress={() => onClose(template)} />
      }
      onDismiss={onClose}
      title={template.title}>
      <Row flexWrap gap={4}>
        <AppText color="textMuted" style={styles.size} variant="detail">
          {formatPlanSize(template.blocks)}
        </AppText>
        {savedTemplate && (
          <Row flexWrap gap={16} style={styles.actions}>
            <ButtonLink
              icon={Pencil}
              label={t('meetings.templates.rename')}
              onPress={showRenameForm}
            />
            <ButtonLink
              color="danger"
              icon={Trash2}
              label={t('common.delete')}
              onPress={deleteTemplate}
            />
          </Row>
        )}
      </Row>
      <BarTimeline blocks={template.blocks} />
      <Column gap={0} style={sheetStyles.rows}>
        {template.blocks.map((block, index) => (
          <RowPlanBlock block={block} key={index} startsExpanded={false} />
        ))}
      </Column>
      <AppText color="textMuted" variant="detail">
        {t('meetings.templates.contents')}
      </AppText>
    </ModalSheet>
  )
}

const styles = StyleSheet.create({ actions: { flexShrink: 1 }, size: { flexGrow: 1 } })
