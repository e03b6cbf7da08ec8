// TODO: not built yet.
export default function PurchasesControl() {
  return null;
}
