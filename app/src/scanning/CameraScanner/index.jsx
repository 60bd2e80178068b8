import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import Loading from '../../components/atoms/Loading';
import Banner from '../../components/molecules/Banner';
import { createSightingFilter } from '../createSightingFilter';
import { scanBuffer } from '../scanBuffer';
import { prepareDecoder } from './prepareDecoder';
import styles from './styles';

const SETTINGS = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'codabar', 'qr'] };

async function startCamera() {
  const [{ granted }] = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareDecoder()]);
  return granted ? 'ready' : 'denied';
}

/** A viewfinder that feeds the scan buffer, so its codes reach `useScans` like a reader's. */
export default function CameraScanner() {
  const { t } = useTranslation();
  const [state, setState] = useState('starting');
  const [isNewlyShown] = useState(createSightingFilter);

  useEffect(() => {
    startCamera().then(setState, () => setState('denied'));
  }, []);

  if (state === 'denied') {
    const settings =
      Platform.OS === 'web' ? undefined : { label: t('common.openSettings'), onPress: Linking.openSettings };
    return (
      <Banner
        tone="pending"
        icon="videocam-off"
        title={t('common.cameraDenied')}
        message={t('common.cameraDeniedHelp')}
        action={settings}
      />
    );
  }

  return (
    <View role="img" aria-label={t('common.cameraAim')} style={styles.frame}>
      {state === 'starting' ? (
        <Loading />
      ) : (
        <>
          <CameraView
            facing="back"
            barcodeScannerSettings={SETTINGS}
            onBarcodeScanned={({ data }) => isNewlyShown(data, Date.now()) && scanBuffer.submit(data, 'camera')}
            onMountError={() => setState('denied')}
            style={styles.camera}
          />
          <View style={styles.aim} />
        </>
      )}
    </View>
  );
}
