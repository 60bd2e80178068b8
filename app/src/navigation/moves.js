import { router } from 'expo-router';
import { DESTINATIONS, HOME } from './destinations';

const TAB_ROUTES = [HOME, ...DESTINATIONS].filter(({ tab }) => tab).map(({ route }) => route);

/** Goes to a destination without piling screens up behind it. */
export function openDestination(route) {
  if (!router.canDismiss()) return router.navigate(route);
  if (TAB_ROUTES.includes(route)) return router.dismissTo(route);
  router.dismissAll();
  router.push(route);
}

/** A screen opened from a link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
