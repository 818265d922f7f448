import { nanoid } from '@reduxjs/toolkit'
import { useCallback, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { useAppTheme } from '../../global/theme/theme'
import { layoutStyles } from '../kit/layoutStyles'
import ThemeScope from '../kit/ThemeScope'
import { FooterOffsetContext } from '../layout/ScreenFooter'
import ToastHost from '../layout/ToastHost'
import { type OpenSheet, SheetContext } from './useShowSheet'

type Props = { children: React.ReactNode }

/**
 * Draws the open sheets and the toast above the app. Sheets are plain views, not native modals,
 * because iOS cannot present a share sheet or a second modal while one is being dismissed.
 */
export default function SheetHost(props: Props): React.ReactElement {
  const appTheme = useAppTheme()
  const [sheets, setSheets] = useState<{ id: string; element: React.ReactElement }[]>([])
  const [footerOffset, setFooterOffset] = useState<number>()

  const openSheet = useCallback<OpenSheet>(
    (render, theme) =>
      new Promise((resolve) => {
        const id = nanoid()
        const sheet = render((result) => {
          setSheets((openSheets) => openSheets.filter((entry) => entry.id !== id))
          resolve(result)
        })
        // A sheet follows the app's theme, unless its opener has a theme of its own.
        const element = theme === appTheme ? sheet : <ThemeScope theme={theme}>{sheet}</ThemeScope>
        Keyboard.dismiss()
        setSheets((openSheets) => [...openSheets, { id, element }])
      }),
    [appTheme],
  )

  return (
    <SheetContext value={openSheet}>
      <View style={layoutStyles.grow}>
        <View aria-hidden={sheets.length > 0} collapsable={false} style={layoutStyles.grow}>
          <FooterOffsetContext value={setFooterOffset}>{props.children}</FooterOffsetContext>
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
      </View>
    </SheetContext>
  )
}
