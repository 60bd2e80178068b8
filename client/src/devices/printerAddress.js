const RAW_PRINTING_PORT = 9100;

/** `{host, port}` from `192.168.1.50` or `printer.local:9100`, or null. */
export function parsePrinterAddress(address) {
  const [, host, digits] = address.match(/^([a-z\d][a-z\d.-]*)(?::(\d{1,5}))?$/i) ?? [];
  const port = Number(digits ?? RAW_PRINTING_PORT);
  return host && port >= 1 && port <= 65_535 ? { host, port } : null;
}
