import { type AppTheme, AppThemeContext } from '../../global/theme/theme'

type Props = { children: React.ReactNode; theme: AppTheme }

export default function ThemeScope(props: Props): React.ReactElement {
  return <AppThemeContext value={props.theme}>{props.children}</AppThemeContext>
}
