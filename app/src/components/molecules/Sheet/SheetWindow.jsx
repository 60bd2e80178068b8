import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useScanCover } from '../../../scanning/useScans';
import WedgeListener from '../../../scanning/WedgeListener';
import { useLayout } from '../../../theme';
import Gradient from '../../atoms/Gradient';
import Icon from '../../atoms/Icon';
import IconButton from '../../atoms/IconButton';
import KeyboardSafe from '../../atoms/KeyboardSafe';
import Text from '../../atoms/Text';
import Toasts from '../Toasts';
import BottomPanel from './BottomPanel';
import { DialogOutlet } from './dialogs';
import styles from './styles';

const CENTRED_FROM = 700;
const WIDTHS = { narrow: 440, regular: 560, wide: 880 };
const ORIENTATIONS = ['portrait', 'landscape'];

/** Rises from the bottom of a phone, and is centred on anything wider. Without `onClose` it cannot be dismissed. */
export default function SheetWindow({
  title,
  icon,
  onClose,
  footer,
  width = 'regular',
  scroll = true,
  tall = !scroll,
  children,
}) {
  const { t } = useTranslation();
  const isCentred = useLayout().width >= CENTRED_FROM;
  useScanCover();

  const heading = (
    <Gradient style={styles.heading}>
      {icon && <Icon name={icon} color="white" />}
      <Text role="heading" aria-level={2} variant="heading" color="white" numberOfLines={2} grow>
        {title}
      </Text>
      {onClose && <IconButton variant="onGradient" icon="close" label={t('common.close')} onPress={onClose} />}
    </Gradient>
  );
  const body = (
    <>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          style={!tall && styles.fitted}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fill]}>{children}</View>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardSafe tabIndex={-1}>
          <View style={[styles.fill, isCentred && styles.centre]}>
            <Pressable aria-hidden tabIndex={-1} onPress={() => onClose?.()} style={styles.backdrop} />
            {isCentred ? (
              <View style={[styles.dialog, { maxWidth: WIDTHS[width] }, tall && styles.tallDialog]}>
                {heading}
                {body}
              </View>
            ) : (
              <BottomPanel heading={heading} tall={tall} onClose={onClose}>
                {body}
              </BottomPanel>
            )}
          </View>
        </KeyboardSafe>
        <WedgeListener />
        <Toasts inSheet />
        <DialogOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}
