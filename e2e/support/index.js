export { launchChromium } from './browser.js';
export { barcodeVideo } from './cameraVideo.js';
export { eventually } from './eventually.js';
export { openShop, openUnconfiguredServer } from './shop.js';
