import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { confirmDiscard } from '../Confirm';

/** Asks before the screen is left while `isDirty`. Call the returned function before leaving after a save. */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const isAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isAllowed.current = true;
  };
}
