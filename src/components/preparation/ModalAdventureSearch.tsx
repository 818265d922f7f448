import { useTranslation } from 'react-i18next'

import type { Adventure } from '../../domain/adventures/adventures'
import { joinDetails } from '../../domain/text'
import ModalSearchList from '../forms/ModalSearchList'
import RowItem from '../kit/RowItem'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = { adventures: readonly Adventure[]; onClose: CloseSheet<Adventure>; title: string }

export default function ModalAdventureSearch(props: Props): React.ReactElement {
  const { adventures, onClose, title } = props
  const { t } = useTranslation()
  const formatDetail = ({ isRequired, rank }: Adventure): string =>
    joinDetails(
      t(`dens.ranks.${rank}`),
      t(isRequired ? 'preparation.requirements.required' : 'preparation.requirements.elective'),
    )
  return (
    <ModalSearchList
      getSearchText={(adventure) => `${adventure.name} ${formatDetail(adventure)}`}
      items={adventures}
      onDismiss={onClose}
      renderRow={(adventure) => (
        <RowItem
          detail={formatDetail(adventure)}
          onPress={() => onClose(adventure)}
          title={adventure.name}
        />
      )}
      title={title}
    />
  )
}
