import { Stack } from 'expo-router';
import { useSignInStage } from '../../stores/signInStage';

/** Only the pages of the current stage exist, and the router shows the first of them. */
export default function GuestLayout() {
  const stage = useSignInStage();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={stage === 'enrol'}>
        <Stack.Screen name="sign-in/index" />
        <Stack.Screen name="setup/index" />
        <Stack.Screen name="server/index" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'loading'}>
        <Stack.Screen name="loading/index" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'pin' || stage === 'staff'}>
        <Stack.Screen name="pin/index" />
      </Stack.Protected>
    </Stack>
  );
}
