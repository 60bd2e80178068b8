import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from '../../components';
import { errorText } from '../../locales';
import { haptics } from '../../platform';
import { client } from '../../stores';

const TICK_MS = 250;

/** The PIN pad with the device's lock-out counted down. `check(pin)` throws to refuse. */
export default function PinEntry({ check, ...pad }) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);
  const [lockedUntilMs, setLockedUntilMs] = useState(() => Date.now() + client.session.lockedForMs());
  const [nowMs, setNowMs] = useState(Date.now);
  const seconds = Math.ceil((lockedUntilMs - nowMs) / 1000);
  const isLocked = seconds > 0;

  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isLocked]);

  async function submit(pin) {
    try {
      await check(pin);
    } catch (refusal) {
      const lockMs = refusal.retryAfterMs ?? client.session.lockedForMs();
      haptics.error();
      setError(lockMs > 0 ? null : refusal);
      setLockedUntilMs(Date.now() + lockMs);
      setNowMs(Date.now());
    }
  }

  const refusalText = error && (error.code === 'forbidden' ? t('signIn.cannotApprove') : errorText(error));
  return (
    <PinPad
      disabled={isLocked}
      error={isLocked ? t('signIn.locked', { seconds }) : refusalText}
      onSubmit={submit}
      {...pad}
    />
  );
}
