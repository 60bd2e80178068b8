import { useTranslation } from 'react-i18next';
import { errorText } from '../../locales';
import { toast } from '../../platform';
import { client } from '../../stores';

let hasExplainedDrawer = false;

/** Printing and the drawer. Nothing here rejects: a fault is shown, and the work that led to it stands. */
export function useDocuments() {
  const { t, i18n } = useTranslation();
  const { prints, openDrawer } = client.devices;

  async function reportPrint(printing) {
    try {
      await printing;
      return true;
    } catch (error) {
      const reason = error.code?.startsWith?.('printer_') ? errorText(error) : '';
      toast.error(t('devices.printFailed', { reason }));
      return false;
    }
  }

  return {
    /** What the builders in domain/documents take. `overrides` can give another `store`, `device` or `employeeName`. */
    context(overrides) {
      const { organisation, store, device } = client.masters.getState();
      const employeeName = client.session.store.getState().employee?.name;
      return { organisation, store, device, employeeName, language: i18n.language, ...overrides };
    },

    print: (document) => reportPrint(prints.print(document)),
    reissue: (document) => reportPrint(prints.print(document, { reissue: true })),
    issue: (document) => reportPrint(prints.issue(document)),
    retry: (keys) => reportPrint(prints.retry(keys)),

    /** A drawer that is not wired to this device is explained once, and again whenever opening it is all that was `asked`. */
    async openDrawer({ asked = false } = {}) {
      try {
        const opened = await openDrawer();
        if (!opened && (asked || !hasExplainedDrawer)) toast.info(t('devices.drawerByHand'));
        hasExplainedDrawer ||= !opened;
        return opened;
      } catch {
        toast.error(t(asked ? 'devices.drawerStuck' : 'devices.drawerFailed'));
        return false;
      }
    },
  };
}
