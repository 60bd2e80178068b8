import { printAsync } from 'expo-print';
import { deviceFault } from '@pos/client/devices/deviceFault';

// Required on first use: the package throws at import in a build that lacks its native module, such as Expo Go.
export const connect = (target, onConnect) => require('react-native-tcp-socket').createConnection(target, onConnect);

/** `page` may give `{width, height}` in points. iOS rejects when its dialog is closed without printing. */
export const printHtml = (html, page) =>
  printAsync({ html, ...page }).catch(() => Promise.reject(deviceFault('printer_cancelled')));
