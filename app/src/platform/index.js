export { haptics } from './haptics';
export { pickFile } from './pickFile';
export { saveFile } from './saveFile';
export { toast } from './toast';
export { uuid } from './uuid';
