import { useDrawerStatus } from '@react-navigation/drawer';
import { Drawer } from 'expo-router/drawer';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogOutlet, dismissDialogs } from '../components/molecules/Sheet/dialogs';
import { useDebounced } from '../stores';
import { useSignInStage } from '../stores/signInStage';
import { colors } from '../theme';
import Menu from './Menu';

const SLIDE_MS = 300;

// An edge swipe means "back" on both phones, so the drawer opens from its button only.
const OPTIONS = {
  headerShown: false,
  swipeEnabled: false,
  drawerType: 'front',
  drawerStyle: { width: 310 },
  overlayColor: colors.scrim,
};

function DrawerContent({ navigation }) {
  const isOpen = useDrawerStatus() === 'open';
  // A closed drawer holds nothing that a keyboard or a screen reader could reach.
  const wasOpen = useDebounced(isOpen, SLIDE_MS);
  return (isOpen || wasOpen) && <Menu isClosing={!isOpen} onClose={() => navigation.closeDrawer()} />;
}

/** Holds the signed-in screens or the signed-out ones, never both. */
export default function AppDrawer() {
  const { t } = useTranslation();
  const isStaff = useSignInStage() === 'staff';

  useEffect(() => dismissDialogs, [isStaff]);

  return (
    <>
      <Drawer
        backBehavior="none"
        screenOptions={{ ...OPTIONS, overlayAccessibilityLabel: t('home.closeMenu') }}
        drawerContent={({ navigation }) => isStaff && <DrawerContent navigation={navigation} />}
      >
        <Drawer.Protected guard={isStaff}>
          <Drawer.Screen name="(staff)" />
        </Drawer.Protected>
        <Drawer.Protected guard={!isStaff}>
          <Drawer.Screen name="(guest)" />
        </Drawer.Protected>
      </Drawer>
      {isStaff && <DialogOutlet />}
    </>
  );
}
