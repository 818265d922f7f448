import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import InputSearch from '../../components/forms/InputSearch'
import AppText from '../../components/kit/AppText'
import StateNoResults from '../../components/kit/StateNoResults'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import ButtonCall from '../../components/safety/ButtonCall'
import CardSafetySections from '../../components/safety/CardSafetySections'
import ListSafetyCategories from '../../components/safety/ListSafetyCategories'
import SectionHelplines from '../../components/safety/SectionHelplines'
import TextDisclaimer from '../../components/safety/TextDisclaimer'
import { SAFETY_REFERENCE } from '../../domain/safety/safetyReference'
import { buildSearchIndex, searchSections } from '../../domain/safety/searchSections'

export default function Safety(): React.ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const index = useMemo(() => buildSearchIndex(SAFETY_REFERENCE.sections), [])
  const hasQuery = query.trim() !== ''
  const results = searchSections(index, query)
  return (
    <ScreenLayout footer={<ButtonCall phoneId="emergency" />} hasHero title={t('safety.title')}>
      <ScreenScroll>
        <ScreenHero
          card={<InputSearch onChange={setQuery} value={query} />}
          offlineMessage={t('safety.offline')}>
          <AppText align="center" color="onHeaderMuted" variant="detail">
            {t('safety.priority')}
          </AppText>
        </ScreenHero>
        {!hasQuery && (
          <>
            <ListSafetyCategories />
            <SectionHelplines />
            <TextDisclaimer />
          </>
        )}
        {hasQuery && results.length > 0 && <CardSafetySections sections={results} />}
        {results.length === 0 && <StateNoResults query={query} />}
      </ScreenScroll>
    </ScreenLayout>
  )
}
