import { useTranslation } from 'react-i18next'

import { isBlockKind } from '../../domain/library/items'
import type { Block } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectLibraryItem } from '../../redux/library/librarySelectors'
import { formatDuration } from '../kit/formatDuration'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import { formatTag } from '../library/formatTag'
import TagsRequirements from '../preparation/TagsRequirements'

const MAX_ITEM_TAG_COUNT = 3

type Props = { block: Block }

/** Shows a block's requirements, and the tags and preparation time of its library item. */
export default function RowBlockTags(props: Props): React.ReactElement | null {
  const { libraryItemId, requirements } = props.block
  const { t } = useTranslation()
  const item = useAppSelector((state) => libraryItemId && selectLibraryItem(state, libraryItemId))
  const labels =
    item && isBlockKind(item.kind) ? item.tags.slice(0, MAX_ITEM_TAG_COUNT).map(formatTag) : []
  if (item && isBlockKind(item.kind) && item.prepMinutes) {
    labels.push(t('meetings.block.prepDuration', { duration: formatDuration(item.prepMinutes) }))
  }
  if (labels.length === 0 && requirements.length === 0) {
    return null
  }
  return (
    <Row flexWrap>
      <TagsRequirements requirementIds={requirements} />
      {labels.map((label) => (
        <Tag key={label} label={label} />
      ))}
    </Row>
  )
}
