import { create, useStore } from 'zustand';
import { client } from './client';
import { useMasters } from './hooks';

/** `isMoving` is a wish to enrol elsewhere, which can be taken back. */
export const useSignInChoices = create(() => ({ isMoving: false, hasSkippedLoading: false }));

/** How far this device is from selling: enrol, loading, pin or staff. */
export function useSignInStage() {
  const { isMoving, hasSkippedLoading } = useSignInChoices();
  const isEnrolled = useStore(
    client.enrolment.store,
    ({ receiptPrefix, revoked }) => Boolean(receiptPrefix) && !revoked,
  );
  const isSignedIn = useStore(client.session.store, ({ employee }) => Boolean(employee));
  const hasMasters = useMasters(({ store }) => Boolean(store));
  const hasProducts = useStore(client.copy.store, ({ products }) => products.complete);

  if (!isEnrolled || isMoving) return 'enrol';
  if (!hasMasters) return 'loading';
  if (isSignedIn) return 'staff';
  return hasProducts || hasSkippedLoading ? 'pin' : 'loading';
}
