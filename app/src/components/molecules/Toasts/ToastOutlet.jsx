import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { space } from '../../../theme';
import Banner from '../Banner';
import styles from './styles';

const CONFIG = {
  message: ({ props, isVisible }) =>
    isVisible && (
      <View testID="toast" style={styles.toast}>
        <Banner icon={props.tone === 'pending' ? 'warning' : undefined} {...props} />
      </View>
    ),
};

export default function ToastOutlet() {
  return <Toast config={CONFIG} swipeable={false} topOffset={useSafeAreaInsets().top + space.sm} />;
}
