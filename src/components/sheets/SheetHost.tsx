import { nanoid } from '@reduxjs/toolkit'
import { useCallback, useEffect, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { useAppTheme } from '../../global/theme/theme'
import { useAppSelector, useAppStore } from '../../redux/hooks'
import { selectAccessKey } from '../../redux/packs/packSelectors'
import DoubleTapGuard from '../kit/DoubleTapGuard'
import { layoutStyles } from '../kit/layoutStyles'
import ThemeScope from '../kit/ThemeScope'
import { FooterOffsetContext } from '../layout/ScreenFooter'
import ToastHost from '../layout/ToastHost'
import { HasOpenSheetContext, type OpenSheet, SheetContext } from './useShowSheet'

type Props = { children: React.ReactNode }
type Sheet = {
  id: string
  /** The value of selectAccessKey on opening. Undefined for a pack-independent sheet. */
  accessKey: string | undefined
  element: React.ReactElement
  close: () => void
}

/**
 * Draws the open sheets and the toast above the app. Sheets are plain views, not native modals,
 * because iOS cannot present a share sheet or a second modal while one is being dismissed.
 */
export default function SheetHost(props: Props): React.ReactElement {
  const appTheme = useAppTheme()
  const store = useAppStore()
  const accessKey = useAppSelector(selectAccessKey)
  const [openedSheets, setOpenedSheets] = useState<Sheet[]>([])
  const [footerOffset, setFooterOffset] = useState<number>()
  const sheets = openedSheets.filter((sheet) => !isStale(sheet, accessKey))

  useEffect(() => {
    openedSheets.filter((sheet) => isStale(sheet, accessKey)).forEach(({ close }) => close())
  }, [accessKey, openedSheets])

  const openSheet = useCallback<OpenSheet>(
    (render, { isPackIndependent, theme }) =>
      new Promise((resolve) => {
        const id = nanoid()
        const close: Parameters<typeof render>[0] = (result) => {
          setOpenedSheets((openSheets) => openSheets.filter((entry) => entry.id !== id))
          resolve(result)
        }
        const sheet = render(close)
        const openedKey = isPackIndependent ? undefined : selectAccessKey(store.getState())
        // A sheet follows the app's theme, unless its opener has a theme of its own.
        const element = theme === appTheme ? sheet : <ThemeScope theme={theme}>{sheet}</ThemeScope>
        Keyboard.dismiss()
        setOpenedSheets((openSheets) => [
          ...openSheets,
          { id, accessKey: openedKey, close, element },
        ])
      }),
    [appTheme, store],
  )

  return (
    <SheetContext value={openSheet}>
      <View style={layoutStyles.grow}>
        <DoubleTapGuard>
          <View aria-hidden={sheets.length > 0} collapsable={false} style={layoutStyles.grow}>
            <FooterOffsetContext value={setFooterOffset}>
              <HasOpenSheetContext value={sheets.length > 0}>{props.children}</HasOpenSheetContext>
            </FooterOffsetContext>
          </View>
          {sheets.map(({ element, id }, index) => (
            <View
              aria-hidden={index < sheets.length - 1}
              collapsable={false}
              key={id}
              style={StyleSheet.absoluteFill}>
              {element}
            </View>
          ))}
          <ToastHost footerOffset={footerOffset} isAboveSheet={sheets.length > 0} />
        </DoubleTapGuard>
      </View>
    </SheetContext>
  )
}

function isStale(sheet: Sheet, accessKey: string): boolean {
  return sheet.accessKey !== undefined && sheet.accessKey !== accessKey
}
