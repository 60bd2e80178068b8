import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../../components/atoms/Column';
import IconButton from '../../components/atoms/IconButton';
import Row from '../../components/atoms/Row';
import SearchField from '../../components/atoms/SearchField';
import CameraScanner from '../CameraScanner';
import { scanBuffer } from '../scanBuffer';

/**
 * A field for a code or a name, and the camera. Enter sends the text to `useScans` and empties the field,
 * unless `onSubmit(text)` is given. Pass `value` and `onChange` to search as the text is typed.
 */
export default function ScanBar({ label, value, onChange, onSubmit, children, ...field }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [ownText, setOwnText] = useState('');
  const [isCameraOn, setCameraOn] = useState(false);
  const text = value ?? ownText;
  const setText = onChange ?? setOwnText;

  function submit() {
    if (onSubmit) return onSubmit(text.trim());
    if (text.trim()) scanBuffer.submit(text.trim(), 'typed');
    setText('');
  }

  return (
    <Column gap="sm">
      <Row>
        <SearchField
          grow
          icon="barcode-outline"
          label={label ?? t('common.codeOrName')}
          value={text}
          onChange={setText}
          onSubmit={submit}
          {...field}
        />
        <IconButton
          variant="primary"
          icon={isCameraOn ? 'close' : 'camera'}
          label={t(isCameraOn ? 'common.cameraClose' : 'common.cameraOpen')}
          onPress={() => setCameraOn(!isCameraOn)}
        />
        {children}
      </Row>
      {isCameraOn && isFocused && <CameraScanner />}
    </Column>
  );
}
