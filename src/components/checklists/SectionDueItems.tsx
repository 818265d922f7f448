import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { selectDueChecklists } from '../../redux/checklists/familyChecklistSelectors'
import { useShallowSelector } from '../../redux/hooks'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowHandIn from './RowHandIn'
import { useCurrentChecklists } from './useCurrentChecklists'

const MAX_ROW_COUNT = 3

/** Home's list of what the household has still to hand in. */
export default function SectionDueItems(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const checklists = useCurrentChecklists(useShallowSelector(selectDueChecklists))
  const rows = checklists.flatMap(({ items, title }) =>
    items
      .filter(({ isChecked }) => !isChecked)
      .map((item) => <RowHandIn detail={title} item={item} key={item.id} />),
  )
  if (rows.length === 0) {
    return null
  }
  return (
    <Section
      action={
        <ButtonLink
          accessibilityLabel={t('checklists.family.seeAll')}
          label={t('family.seeAll')}
          onPress={() => navigation.navigate('FamilyChecklists', {})}
        />
      }
      title={t('checklists.family.title')}>
      <CardRows>{rows.slice(0, MAX_ROW_COUNT)}</CardRows>
    </Section>
  )
}
