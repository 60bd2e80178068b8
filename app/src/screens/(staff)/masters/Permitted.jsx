import { Redirect } from 'expo-router';
import { useCan } from '../../../stores';
import { mayOpen } from './menu';

/** A typed address leads back to the menu, which lists what this employee may open. */
export default function Permitted({ kind, children }) {
  const can = useCan();
  return kind && mayOpen(kind, can) ? children : <Redirect href="/masters" />;
}
