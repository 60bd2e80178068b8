export const connect = null;

let lastFrame = null;

/** Opens the browser's print dialog. A browser never says whether the page came out. */
export async function printHtml(html) {
  // Some browsers return from `print` while the dialog still needs the frame, so it stays until the next one.
  lastFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'print', inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  lastFrame = frame;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
  // While the frame has the focus, the barcode reader's keys would go to it.
  window.focus();
}
