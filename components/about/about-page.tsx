// TODO: not built yet.
export default function AboutPage() {
  return null;
}
