import { createNetworkPrinter } from '@pos/client/devices/networkPrinter';
import { createSystemPrinter } from '@pos/client/devices/systemPrinter';
import { connect, printHtml } from './transports';

export const networkPrinter = connect && createNetworkPrinter({ connect });

export const systemPrinter = createSystemPrinter(printHtml);
