import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components';
import { useSession } from '../stores';
import { destinationOf, isOpenTo } from './destinations';
import { openDestination } from './moves';

function Guard({ routeName, children }) {
  const { t } = useTranslation();
  const session = useSession();
  const destination = destinationOf(routeName);
  // Screens may assume an employee, so they go the moment that one signs out.
  if (!session.employee) return null;
  if (!destination || isOpenTo(destination, session)) return children;
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        message={t('home.notAllowed')}
        action={{ label: t('home.goHome'), onPress: () => openDestination('/') }}
      />
    </Screen>
  );
}

/** A navigator's `screenLayout`: a typed address is no way past a missing permission. */
export const guarded = ({ route, children }) => <Guard routeName={route.name}>{children}</Guard>;
