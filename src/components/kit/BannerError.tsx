import CircleAlert from 'lucide-react-native/icons/circle-alert'

import BannerNotice from './BannerNotice'

type Props = { message: string | undefined }

export default function BannerError(props: Props): React.ReactElement | null {
  return props.message ? (
    <BannerNotice icon={CircleAlert} message={props.message} tone="danger" />
  ) : null
}
