import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import InputSearch from '../../components/forms/InputSearch'
import AppText from '../../components/kit/AppText'
import Card from '../../components/kit/Card'
import BannerEnglishOnly from '../../components/languages/BannerEnglishOnly'
import DeferredContent from '../../components/layout/DeferredContent'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import ButtonCall from '../../components/safety/ButtonCall'
import CardSafetySections from '../../components/safety/CardSafetySections'
import ListSafetyCategories from '../../components/safety/ListSafetyCategories'
import SectionHelplines from '../../components/safety/SectionHelplines'
import StateNoSections from '../../components/safety/StateNoSections'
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
          card={
            <Card isRaised style={styles.searchCard}>
              <InputSearch onChange={setQuery} value={query} />
            </Card>
          }
          offlineMessage={t('safety.offline')}>
          <AppText align="center" color="onHeaderMuted" style={styles.subtitle} variant="detail">
            {t('safety.priority')}
          </AppText>
        </ScreenHero>
        <BannerEnglishOnly content="safety" />
        {!hasQuery && (
          <>
            <ListSafetyCategories />
            <DeferredContent>
              <SectionHelplines />
              <TextDisclaimer />
            </DeferredContent>
          </>
        )}
        {hasQuery && results.length > 0 && <CardSafetySections sections={results} />}
        {results.length === 0 && <StateNoSections />}
      </ScreenScroll>
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({
  searchCard: { padding: 4 },
  subtitle: { alignSelf: 'center', maxWidth: 280 },
})
