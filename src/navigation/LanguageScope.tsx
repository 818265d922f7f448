import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'

type Props = { children: React.ReactNode }

/** Mounts a screen again when the language changes, which discards all of its memoized text. */
export default function LanguageScope(props: Props): React.ReactElement {
  const { i18n } = useTranslation()
  return <Fragment key={i18n.language}>{props.children}</Fragment>
}
