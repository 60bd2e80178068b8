import { renderHtml } from './render.js';

/** Prints through the operating system's or the browser's own dialog. */
export const createSystemPrinter = (printHtml) => ({
  print: (document, device) => printHtml(renderHtml(document, device.paperWidthMm)),
});
