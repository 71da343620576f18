import { useNavigation } from '@react-navigation/native';
import { AppIconButton } from './AppIconButton';

/** Opens the Coach from a header. */
export const CoachButton = () => {
  const navigation = useNavigation();
  return (
    <AppIconButton
      icon="chatbubbles-outline"
      label="AI Coach"
      onPress={() => navigation.navigate('Coach')}
    />
  );
};
