import Eye from 'lucide-react-native/icons/eye'
import { useTranslation } from 'react-i18next'

import type { Template } from '../../generated/api'
import BarTimeline from '../blocks/BarTimeline'
import ButtonIcon from '../kit/ButtonIcon'
import Card from '../kit/Card'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TouchArea from '../kit/TouchArea'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatPlanSize } from './formatPlanSize'
import ModalTemplatePreview from './ModalTemplatePreview'
import { useCreateMeeting } from './useCreateMeeting'

type Props = { eventId?: string; template: Template }

export default function CardTemplate(props: Props): React.ReactElement {
  const { eventId, template } = props
  const { blocks, title } = template
  const { t } = useTranslation()
  const createMeeting = useCreateMeeting()
  const showSheet = useShowSheet()

  async function showPreview(): Promise<void> {
    const chosen = await showSheet<Template>((close) => (
      <ModalTemplatePreview onClose={close} template={template} />
    ))
    if (chosen) {
      await createMeeting({ title: chosen.title, blocks: chosen.blocks, eventId })
    }
  }

  return (
    <Card>
      <Row>
        <TouchArea
          onPress={() => createMeeting({ title, blocks, eventId })}
          style={layoutStyles.grow}>
          <Column>
            <Row>
              <TextPair detail={formatPlanSize(blocks)} title={title} />
            </Row>
            <BarTimeline blocks={blocks} />
          </Column>
        </TouchArea>
        <ButtonIcon
          color="textMuted"
          icon={Eye}
          label={t('meetings.templates.preview', { title })}
          onPress={showPreview}
        />
      </Row>
    </Card>
  )
}
