import { useTranslation } from 'react-i18next'

import type { ItemContent } from '../../domain/library/items'
import { parseScript } from '../../domain/library/script'
import { listItemSupplies, mergeSteps } from '../../domain/preparation/checklist'
import { formatBulletList } from '../../domain/text'
import BarTimeline from '../blocks/BarTimeline'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import CardRows from '../kit/CardRows'
import Column from '../kit/Column'
import { formatStepTiming, formatSupply } from '../preparation/preparationDisplay'
import RowPlanBlock from './RowPlanBlock'
import TextScript from './TextScript'

type Props = { content: ItemContent; startsExpanded?: boolean }

/** Everything that an item says. The item page and the sharing preview both show it. */
export default function SectionItemContent(props: Props): React.ReactElement {
  const { content, startsExpanded = false } = props
  const { blocks, body, kind, summary } = content
  const supplies = listItemSupplies(content).map((supply) => formatSupply(supply))
  const steps = mergeSteps(blocks)
  const { t } = useTranslation()
  const hasOwnHeading = parseScript(body)[0]?.type === 'heading'
  return (
    <>
      {summary !== '' && <AppText color="textMuted">{summary}</AppText>}
      {blocks.length > 0 && (
        <>
          <BarTimeline blocks={blocks} />
          <CardRows>
            {blocks.map((block, index) => (
              <RowPlanBlock block={block} key={index} startsExpanded={startsExpanded} />
            ))}
          </CardRows>
        </>
      )}
      {supplies.length > 0 && (
        <Card>
          <AppText role="heading" variant="itemTitle">
            {t('library.item.supplies')}
          </AppText>
          <TextScript text={formatBulletList(supplies)} />
        </Card>
      )}
      {steps.length > 0 && (
        <Card>
          <AppText role="heading" variant="itemTitle">
            {t('preparation.doAhead')}
          </AppText>
          {steps.map((step) => (
            <Column gap={0} key={step.text}>
              <AppText color="textMuted" variant="label">
                {formatStepTiming(step)}
              </AppText>
              <AppText>{step.text}</AppText>
            </Column>
          ))}
        </Card>
      )}
      {body !== '' && (
        <Card>
          {!hasOwnHeading && (
            <AppText role="heading" variant="itemTitle">
              {t(`library.bodyLabels.${kind}`)}
            </AppText>
          )}
          <TextScript text={body} />
        </Card>
      )}
    </>
  )
}
