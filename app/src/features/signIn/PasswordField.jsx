import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '../../components';

export default function PasswordField(props) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const reveal = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={t(isShown ? 'signIn.hidePassword' : 'signIn.showPassword')}
      onPress={() => setShown(!isShown)}
    />
  );
  return <TextField secureTextEntry={!isShown} trailing={reveal} {...props} />;
}
