import { useNavigation } from '@react-navigation/native';
import { AppButton } from './AppButton';

/** Opens Add Match from another tab. */
export const FirstMatchButton = ({ variant }) => {
  const navigation = useNavigation();
  return (
    <AppButton
      label="Log your first match"
      icon="add"
      variant={variant}
      onPress={() => navigation.navigate('Log', { shouldAddMatch: true })}
    />
  );
};
