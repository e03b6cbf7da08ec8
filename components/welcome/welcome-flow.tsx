// TODO: not built yet.
export default function WelcomeFlow() {
  return null;
}
