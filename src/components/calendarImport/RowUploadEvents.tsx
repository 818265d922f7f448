import { useTranslation } from 'react-i18next'

import { sortBy } from '../../domain/collections'
import { listRecords } from '../../domain/records/tables'
import { useAppSelector } from '../../redux/hooks'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalUploadEvents from './ModalUploadEvents'

type Props = {
  onChange: (withheldIds: ReadonlySet<string>) => void
  withheldIds: ReadonlySet<string>
}

/** Says how many of this phone's events an upload shows to families, and opens their list. */
export default function RowUploadEvents(props: Props): React.ReactElement | null {
  const { onChange, withheldIds } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const events = useAppSelector((state) => listRecords(state.planning.localTables, 'event'))
  if (events.length === 0) {
    return null
  }

  function showEvents(): void {
    showSheet((close) => (
      <ModalUploadEvents
        events={sortBy(events, ({ start }) => start)}
        initialWithheldIds={withheldIds}
        onChange={onChange}
        onClose={close}
      />
    ))
  }

  return (
    <CardRows>
      <RowItem
        detail={t('calendarImport.upload.detail')}
        onPress={showEvents}
        title={t('calendarImport.upload.summary', { count: events.length - withheldIds.size })}
      />
    </CardRows>
  )
}
