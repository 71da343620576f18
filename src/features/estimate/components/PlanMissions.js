import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RADIUS, SIZE, TONES } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { describeTemplate } from '../../../text/describeTemplate';

const MissionNumber = ({ number }) => {
  const colors = useColors();
  const { fill, content } = TONES[number === 1 ? 'primary' : 'neutral'];
  return (
    <View style={[styles.number, { backgroundColor: colors[fill] }]}>
      <AppText variant="heading" color={content} allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
};

export const PlanMissions = ({ templates }) => (
  <Card>
    {templates.map((template, index) => (
      <ListRow
        key={template.id}
        leading={<MissionNumber number={index + 1} />}
        title={template.title}
        caption={describeTemplate(template)}
      />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  number: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
