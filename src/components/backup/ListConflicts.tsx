import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import type { Conflict } from '../../domain/backup/planRestore'
import type { Tables } from '../../domain/records/tables'
import { toggleSelection } from '../forms/toggleSelection'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import CardSegment from '../kit/CardSegment'
import Column from '../kit/Column'
import Section from '../kit/Section'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import RowConflict from './RowConflict'

type Props = {
  /** Scrolls above the conflicts. */
  children: React.ReactNode
  conflicts: Conflict[]
  onChange: (replacedKeys: ReadonlySet<string>) => void
  /** The keys of the conflicts that take the file's version. */
  replacedKeys: ReadonlySet<string>
  /** The records that either version of a conflict references. */
  tables: Tables
}

export default function ListConflicts(props: Props): React.ReactElement {
  const { children, conflicts, onChange, replacedKeys, tables } = props
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const replacesAll = conflicts.every(({ key }) => replacedKeys.has(key))
  return (
    <FlatList
      ListHeaderComponent={
        <Column style={styles.header}>
          {children}
          {conflicts.length > 0 && (
            <Section
              action={
                <ButtonLink
                  label={t(
                    replacesAll ? 'backup.conflicts.checkNone' : 'backup.conflicts.checkAll',
                  )}
                  onPress={() =>
                    onChange(new Set(replacesAll ? [] : conflicts.map(({ key }) => key)))
                  }
                />
              }
              title={t('backup.conflicts.title', { count: conflicts.length })}
              variant="overline">
              <AppText color="textMuted" variant="detail">
                {t('backup.conflicts.hint')}
              </AppText>
            </Section>
          )}
        </Column>
      }
      contentContainerStyle={contentStyle}
      data={conflicts}
      renderItem={({ index, item: conflict }) => (
        <CardSegment isFirst={index === 0} isLast={index === conflicts.length - 1}>
          <RowConflict
            conflict={conflict}
            isReplaced={replacedKeys.has(conflict.key)}
            onToggle={() => onChange(new Set(toggleSelection([...replacedKeys], conflict.key)))}
            tables={tables}
          />
        </CardSegment>
      )}
    />
  )
}

const styles = StyleSheet.create({ header: { paddingBottom: 12 } })
