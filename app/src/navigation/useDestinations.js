import { useTranslation } from 'react-i18next';
import { useCounts, useSession } from '../stores';
import { DESTINATIONS, GROUPS, isOpenTo } from './destinations';

/** The destinations open to this employee on this device, each with its `label` and `badge`. */
export function useDestinations() {
  const { t } = useTranslation();
  const session = useSession();
  const counts = useCounts();
  return DESTINATIONS.filter((destination) => isOpenTo(destination, session)).map((destination) => ({
    ...destination,
    label: t(destination.labelKey),
    badge: counts[destination.name],
  }));
}

export function useDestinationGroups() {
  const { t } = useTranslation();
  const open = useDestinations();
  return Object.entries(GROUPS)
    .map(([name, tone]) => ({
      name,
      tone,
      label: t(`home.groups.${name}`),
      destinations: open.filter(({ group }) => group === name),
    }))
    .filter(({ destinations }) => destinations.length > 0);
}
