import ChevronRight from 'lucide-react-native/icons/chevron-right'

import ButtonIcon from '../kit/ButtonIcon'
import RowCheckbox from '../kit/RowCheckbox'
import RowWithAction from '../kit/RowWithAction'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalSelection, { type SelectionItem } from './ModalSelection'

type Props = {
  /** The ids that checking the row selects. */
  defaultIds: readonly string[]
  detail: string
  listItems: () => SelectionItem[]
  onChange: (ids: readonly string[]) => void
  sheetTitle: string
  title: string
  value: readonly string[]
}

/** An option that applies to several items, with a button that opens their list. */
export default function RowSelection(props: Props): React.ReactElement {
  const { defaultIds, detail, listItems, onChange, sheetTitle, title, value } = props
  const showSheet = useShowSheet()

  async function chooseItems(): Promise<void> {
    const ids = await showSheet<readonly string[]>((close) => (
      <ModalSelection initialIds={value} items={listItems()} onClose={close} title={sheetTitle} />
    ))
    if (ids) {
      onChange(ids)
    }
  }

  function changeChecked(isChecked: boolean): void {
    if (isChecked && defaultIds.length === 0) {
      chooseItems()
    } else {
      onChange(isChecked ? defaultIds : [])
    }
  }

  return (
    <RowWithAction
      action={
        <ButtonIcon
          color="textMuted"
          icon={ChevronRight}
          label={sheetTitle}
          onPress={chooseItems}
        />
      }>
      <RowCheckbox
        detail={detail}
        isChecked={value.length > 0}
        onChange={changeChecked}
        title={title}
      />
    </RowWithAction>
  )
}
