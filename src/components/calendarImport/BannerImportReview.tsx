export default function BannerImportReview(): React.ReactElement | null {
  return null
}
