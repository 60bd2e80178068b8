import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Gradient, Icon, KeyboardSafe, Text, Touchable } from '../../../components';
import { LANGUAGES } from '../../../locales';
import { savePreferences } from '../../../stores/preferences';
import { space } from '../../../theme';
import styles from './styles';

/** The frame of every page before sign-in: the name or the place, a language switch, and one white card. */
export default function GuestPage({ title, brand, caption, children }) {
  const { t, i18n } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const other = Object.keys(LANGUAGES).find((language) => language !== i18n.language);

  return (
    <Gradient role="main" style={[styles.page, { paddingTop: top }]}>
      <KeyboardSafe>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, { paddingBottom: bottom + space.md }]}
        >
          <View style={styles.brand}>
            <Icon name="storefront" size={30} color="white" />
            <Column grow gap="none">
              <Text variant="heading" color="white" numberOfLines={2}>
                {brand ?? t('common.appName')}
              </Text>
              {Boolean(caption) && (
                <Text variant="caption" color="white" numberOfLines={1}>
                  {caption}
                </Text>
              )}
            </Column>
            <Touchable
              label={LANGUAGES[other]}
              onPress={() => savePreferences({ language: other })}
              style={styles.language}
            >
              <Icon name="globe-outline" size={18} color="white" />
              <Text variant="label" color="white">
                {LANGUAGES[other]}
              </Text>
            </Touchable>
          </View>
          <View style={styles.card}>
            {Boolean(title) && (
              <Text role="heading" aria-level={1} variant="title" align="center">
                {title}
              </Text>
            )}
            {children}
          </View>
        </ScrollView>
      </KeyboardSafe>
    </Gradient>
  );
}
