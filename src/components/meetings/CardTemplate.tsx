import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import { calculateTotalMinutes } from '../../domain/meetings/schedule'
import { joinDetails } from '../../domain/text'
import type { Template } from '../../generated/api'
import ButtonIcon from '../kit/ButtonIcon'
import Card from '../kit/Card'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TouchArea from '../kit/TouchArea'
import BarTimeline from './BarTimeline'
import { useCreateMeeting } from './useCreateMeeting'

type Props = { eventId?: string; onDelete?: () => void; template: Template }

export default function CardTemplate(props: Props): React.ReactElement {
  const { eventId, onDelete, template } = props
  const { blocks, title } = template
  const { t } = useTranslation()
  const createMeeting = useCreateMeeting()
  const detail = joinDetails(
    t('common.minutes', { count: calculateTotalMinutes(blocks) }),
    t('meetings.blockCount', { count: blocks.length }),
  )
  return (
    <Card>
      <Row>
        <TouchArea
          onPress={() => createMeeting({ title, blocks, eventId })}
          style={layoutStyles.grow}>
          <Column>
            <Row>
              <TextPair detail={detail} title={title} />
            </Row>
            <BarTimeline blocks={blocks} />
          </Column>
        </TouchArea>
        {onDelete && (
          <ButtonIcon
            color="textMuted"
            icon={Trash2}
            label={t('meetings.templates.delete', { title })}
            onPress={onDelete}
          />
        )}
      </Row>
    </Card>
  )
}
