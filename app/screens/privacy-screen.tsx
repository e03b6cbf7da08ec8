import PrivacyPolicy from '@/components/about/privacy-policy';

export default function PrivacyScreen() {
  return <PrivacyPolicy />;
}
