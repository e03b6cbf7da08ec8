import AboutPage from '@/components/about/about-page';

export default function AboutScreen() {
  return <AboutPage />;
}
