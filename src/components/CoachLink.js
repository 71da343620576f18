import { useNavigation } from '@react-navigation/native';
import { Card } from './Card';
import { ListRow } from './ListRow';

export const CoachLink = ({ title, params }) => {
  const navigation = useNavigation();
  return (
    <Card tone="accent">
      <ListRow
        icon="chatbubbles-outline"
        iconTone="plain"
        title={title}
        caption="Get an angle from the AI Coach"
        onPress={() => navigation.navigate('Coach', params)}
      />
    </Card>
  );
};
