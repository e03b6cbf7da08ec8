import AboutScreen from '@/app/screens/about-screen';
import ArchiveScreen from '@/app/screens/archive-screen';
import BackgroundScreen from '@/app/screens/background-screen';
import BackupScreen from '@/app/screens/backup-screen';
import CalculatorScreen from '@/app/screens/calculator-screen';
import CalendarScreen from '@/app/screens/calendar-screen';
import CategoriesScreen from '@/app/screens/categories-screen';
import CloudScreen from '@/app/screens/cloud-screen';
import EditCheckInScreen from '@/app/screens/edit-check-in-screen';
import EditDayScreen from '@/app/screens/edit-day-screen';
import EditEntryScreen from '@/app/screens/edit-entry-screen';
import EditGoalScreen from '@/app/screens/edit-goal-screen';
import EditMomentScreen from '@/app/screens/edit-moment-screen';
import FromPhotosScreen from '@/app/screens/from-photos-screen';
import HolidaysScreen from '@/app/screens/holidays-screen';
import ImportScreen from '@/app/screens/import-screen';
import ItemScreen from '@/app/screens/item-screen';
import LicencesScreen from '@/app/screens/licences-screen';
import MemoryExportScreen from '@/app/screens/memory-export-screen';
import MoreScreen from '@/app/screens/more-screen';
import NewDayScreen from '@/app/screens/new-day-screen';
import NewEntryScreen from '@/app/screens/new-entry-screen';
import NewGoalScreen from '@/app/screens/new-goal-screen';
import NewMomentScreen from '@/app/screens/new-moment-screen';
import NotFoundScreen from '@/app/screens/not-found-screen';
import PaywallScreen from '@/app/screens/paywall-screen';
import PhotoViewerScreen from '@/app/screens/photo-viewer-screen';
import PrivacyScreen from '@/app/screens/privacy-screen';
import RemindersScreen from '@/app/screens/reminders-screen';
import SearchScreen from '@/app/screens/search-screen';
import SoundsScreen from '@/app/screens/sounds-screen';
import StudioScreen from '@/app/screens/studio-screen';
import TextSizeScreen from '@/app/screens/text-size-screen';
import TrashScreen from '@/app/screens/trash-screen';
import WelcomeScreen from '@/app/screens/welcome-screen';
import { useSetting } from '@/hooks/use-setting';

import { PAGED_SCREEN_OPTIONS, Stack, useStackOptions } from './stack';
import Tabs from './tabs';

export default function RootStack() {
  const onboarded = useSetting('onboarded');
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="Item"
            getComponent={() => ItemScreen}
            options={({ route }) => (route.params.kind === 'entry' ? PAGED_SCREEN_OPTIONS : {})}
          />
          <Stack.Screen name="NewDay" getComponent={() => NewDayScreen} />
          <Stack.Screen name="EditDay" getComponent={() => EditDayScreen} />
          <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
          <Stack.Screen name="NewMoment" getComponent={() => NewMomentScreen} />
          <Stack.Screen name="EditMoment" getComponent={() => EditMomentScreen} />
          <Stack.Screen name="NewEntry" getComponent={() => NewEntryScreen} />
          <Stack.Screen name="FromPhotos" getComponent={() => FromPhotosScreen} />
          <Stack.Screen name="EditEntry" getComponent={() => EditEntryScreen} />
          <Stack.Screen
            name="PhotoViewer"
            getComponent={() => PhotoViewerScreen}
            options={PAGED_SCREEN_OPTIONS}
          />
          <Stack.Screen name="NewGoal" getComponent={() => NewGoalScreen} />
          <Stack.Screen name="EditGoal" getComponent={() => EditGoalScreen} />
          <Stack.Screen name="EditCheckIn" getComponent={() => EditCheckInScreen} />
          <Stack.Screen name="Studio" getComponent={() => StudioScreen} />
          <Stack.Screen name="Calculator" getComponent={() => CalculatorScreen} />
          <Stack.Screen name="Calendar" getComponent={() => CalendarScreen} />
          <Stack.Screen name="Holidays" getComponent={() => HolidaysScreen} />
          <Stack.Screen name="Search" getComponent={() => SearchScreen} />
          <Stack.Screen name="Archive" getComponent={() => ArchiveScreen} />
          <Stack.Screen name="Trash" getComponent={() => TrashScreen} />
          <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
          <Stack.Screen name="MemoryExport" getComponent={() => MemoryExportScreen} />
          <Stack.Screen name="Import" getComponent={() => ImportScreen} />
          <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
          <Stack.Screen name="Cloud" getComponent={() => CloudScreen} />
          <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
          <Stack.Screen name="More" getComponent={() => MoreScreen} />
          <Stack.Screen name="Background" getComponent={() => BackgroundScreen} />
          <Stack.Screen name="Sounds" getComponent={() => SoundsScreen} />
          <Stack.Screen name="TextSize" getComponent={() => TextSizeScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
          <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
          <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}
