import { Button, Text } from '../../components';
import { useOnline } from '../../stores';

/** A list's main action, which needs the server. Offline it is disabled, and `offlineReason` says why. */
export default function StartButton({ offlineReason, ...button }) {
  const isOnline = useOnline();
  return (
    <>
      {!isOnline && (
        <Text variant="caption" align="center">
          {offlineReason}
        </Text>
      )}
      <Button size="large" icon="add" disabled={!isOnline} {...button} />
    </>
  );
}
