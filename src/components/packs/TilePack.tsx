import Tent from 'lucide-react-native/icons/tent'
import { useState } from 'react'
import { Image } from 'react-native'

import { useServices } from '../../global/services/ServicesContext'
import { useAppTheme } from '../../global/theme/theme'
import TileIcon from '../kit/TileIcon'

type Props = { logoPath: string | null; size?: number }

/**
 * The pack's logo, or an icon if it has none or the image fails to load. Screen readers skip it, so
 * adjacent text must name the pack.
 */
export default function TilePack(props: Props): React.ReactElement {
  const { logoPath, size = 40 } = props
  const { apiBaseUrl } = useServices()
  const { colors } = useAppTheme()
  const [failedPath, setFailedPath] = useState<string>()
  if (logoPath === null || logoPath === failedPath) {
    return <TileIcon icon={Tent} size={size} />
  }
  const imageStyle = {
    backgroundColor: colors.onHeader,
    borderColor: colors.onHeader,
    borderRadius: size * 0.2,
    borderWidth: 2,
    height: size,
    width: size,
  }
  return (
    <Image
      accessibilityIgnoresInvertColors
      aria-hidden
      onError={() => setFailedPath(logoPath)}
      resizeMode="contain"
      source={{ uri: `${apiBaseUrl}${logoPath}` }}
      style={imageStyle}
    />
  )
}
