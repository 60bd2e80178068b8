import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';

const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = { regular: family('BIZUDPGothic'), bold: family('BIZUDPGothicBold') };

/** A phone must have the fonts before it draws. A browser draws at once and swaps them in. */
export async function loadFonts() {
  const loading = loadAsync({
    BIZUDPGothic: { uri: BIZUDPGothic_400Regular, display: FontDisplay.SWAP },
    BIZUDPGothicBold: { uri: BIZUDPGothic_700Bold, display: FontDisplay.SWAP },
  }).catch((error) => console.warn('The system font is used instead.', error));
  if (Platform.OS !== 'web') await loading;
}
