import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';

export const EstimateLink = ({ title }) => {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="flash-outline"
        title={title}
        caption="Six rough numbers show your likely leak"
        onPress={() =>
          navigation.navigate('QuickEstimate', { isOnboarded: true })
        }
      />
    </Card>
  );
};
