import { Tabs } from 'expo-router';
import { enableScreens } from 'react-native-screens';
import { AboveTabBar } from '../../../components/molecules/Screen/AboveTabBar';
import { guarded } from '../../../navigation/Guard';
import Header from '../../../navigation/Header';
import TabBar from '../../../navigation/TabBar';

// In a browser, this takes the tabs that are not showing out of the keyboard's reach.
enableScreens();

const OPTIONS = { header: (props) => <Header {...props} /> };

export default function TabsLayout() {
  return (
    <AboveTabBar value>
      <Tabs screenOptions={OPTIONS} screenLayout={guarded} tabBar={(props) => <TabBar {...props} />} />
    </AboveTabBar>
  );
}
