import { EmptyState } from '../../components';
import GuestPage from './GuestPage';

/** A whole page that says why the app cannot carry on, and what to do. */
export default function Notice({ title, ...state }) {
  return (
    <GuestPage title={title}>
      <EmptyState {...state} />
    </GuestPage>
  );
}
