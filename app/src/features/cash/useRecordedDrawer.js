import { toast } from '../../platform';
import { client } from '../../stores';
import { useDocuments } from '../documents';

/** Opens the drawer outside a sale, once that has been recorded. */
export function useRecordedDrawer() {
  const { openDrawer } = useDocuments();
  return () => client.till.noteDrawerOpening().then(() => openDrawer({ asked: true }), toast.error);
}
