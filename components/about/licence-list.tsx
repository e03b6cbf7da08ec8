// TODO: not built yet.
export default function LicenceList() {
  return null;
}
