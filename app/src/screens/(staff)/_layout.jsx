import { Stack } from 'expo-router';
import { guarded } from '../../navigation/Guard';
import Header from '../../navigation/Header';

// A link to an inner screen still has Home behind it.
export const unstable_settings = { anchor: '(tabs)' };

const OPTIONS = { header: (props) => <Header hasBack {...props} /> };

export default function StaffLayout() {
  return (
    <Stack screenOptions={OPTIONS} screenLayout={guarded}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}
