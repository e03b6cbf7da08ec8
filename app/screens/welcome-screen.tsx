import WelcomeFlow from '@/components/welcome/welcome-flow';

export default function WelcomeScreen() {
  return <WelcomeFlow />;
}
