import Eye from 'lucide-react-native/icons/eye'
import Flag from 'lucide-react-native/icons/flag'
import Flame from 'lucide-react-native/icons/flame'
import Hourglass from 'lucide-react-native/icons/hourglass'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import type { Template } from '../../generated/api'
import BarTimeline from '../blocks/BarTimeline'
import ButtonIcon from '../kit/ButtonIcon'
import Card from '../kit/Card'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import TouchArea from '../kit/TouchArea'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatPlanSize } from './formatPlanSize'
import ModalTemplatePreview from './ModalTemplatePreview'
import { useCreateMeeting } from './useCreateMeeting'

const SAVED_TILE = { icon: LayoutTemplate, tone: 'purple' } as const
const BUILT_IN_TILES: Record<string, React.ComponentProps<typeof TileIcon>> = {
  'campfire-night': { icon: Flame, tone: 'orange' },
  'den-meeting': { icon: Users, tone: 'teal' },
  'lion-den': { icon: PawPrint, tone: 'warning' },
  'no-supplies-meeting': { icon: Hourglass, tone: 'success' },
  'pack-night': { icon: Flag, tone: 'primary' },
}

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
            <Row gap={12}>
              <TileIcon {...(BUILT_IN_TILES[template.id] ?? SAVED_TILE)} />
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
