import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { SPACE } from '../../../constants/theme';
import { describeTemplate } from '../../../text/describeTemplate';
import { TemplateSteps } from './TemplateSteps';

/** A mission that has not started. `children` is its action. */
export const TemplateCard = ({ template, overline, children }) => (
  <Card gap="md" style={styles.card}>
    <Column>
      <AppText variant="overline" color="accent">
        {overline}
      </AppText>
      <AppText variant="heading">{template.title}</AppText>
      <Caption>{describeTemplate(template)}</Caption>
    </Column>
    <TemplateSteps template={template} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.lg },
});
