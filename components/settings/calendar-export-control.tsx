// TODO: not built yet.
export default function CalendarExportControl() {
  return null;
}
