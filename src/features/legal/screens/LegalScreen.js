import { AppText, Heading } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { releaseConfig } from '../../../constants/releaseConfig';
import { useServices } from '../../../services/ServicesContext';
import { buildLegalPages } from '../buildLegalPages';

export const LegalScreen = ({ route }) => {
  const { aiProviderName } = useServices();
  const pages = buildLegalPages({
    aiProviderName,
    operator: releaseConfig.operator,
  });
  const { title, sections } = pages[route.params.page];
  return (
    <Screen header={<StackHeader title={title} />}>
      <Column gap="xl">
        {Object.entries(sections).map(([heading, paragraph]) => (
          <Column key={heading} gap="xs">
            <Heading>{heading}</Heading>
            <AppText color="mutedText">{paragraph}</AppText>
          </Column>
        ))}
      </Column>
    </Screen>
  );
};
