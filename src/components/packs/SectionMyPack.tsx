export default function SectionMyPack(): React.ReactElement | null {
  return null
}
