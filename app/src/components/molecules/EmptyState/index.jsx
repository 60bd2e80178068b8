import { View } from 'react-native';
import Button from '../../atoms/Button';
import Icon from '../../atoms/Icon';
import Text from '../../atoms/Text';
import styles from './styles';

/** `action` holds the props of the button that fills the list. */
export default function EmptyState({ icon = 'file-tray-outline', title, message, action, children }) {
  return (
    <View style={styles.box}>
      <Icon name={icon} size={56} color="border" />
      {Boolean(title) && (
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
      )}
      <Text color="caption" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}
