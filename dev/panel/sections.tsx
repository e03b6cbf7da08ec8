import type { Workbench } from '@/dev/workbench';

import ClockSection from './clock-section';
import CloudSection from './cloud-section';
import ContactsSection from './contacts-section';
import DisplaySection from './display-section';
import LockSection from './lock-section';
import NotificationsSection from './notifications-section';
import PhotosSection from './photos-section';
import SampleSection from './sample-section';
import StoreSection from './store-section';
import WidgetsSection from './widgets-section';

export default function Sections(workbench: Workbench) {
  return (
    <>
      <SampleSection {...workbench} />
      <ClockSection {...workbench} />
      <DisplaySection />
      <PhotosSection />
      <ContactsSection />
      <NotificationsSection {...workbench} />
      <LockSection {...workbench} />
      <StoreSection {...workbench} />
      <CloudSection {...workbench} />
      <WidgetsSection {...workbench} />
    </>
  );
}
