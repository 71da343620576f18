import { useState } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Column, SplitRow } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { TextLink } from '../../../components/TextLink';
import {
  MAX_LABEL_LENGTH,
  countLabelLength,
} from '../../../domain/matches/matchDetails';

const KNOWN_APPS = ['Hinge', 'Tinder', 'Bumble'];
const OTHER_APP = 'Other';
const OPTIONS = [...KNOWN_APPS, OTHER_APP].map(app => ({
  value: app,
  label: app,
}));

export const SourceAppField = ({ control, onChange }) => {
  const { field, fieldState } = useController({ control, name: 'sourceApp' });
  const [isCustom, setIsCustom] = useState(
    field.value !== '' && !KNOWN_APPS.includes(field.value),
  );
  const selectedOption = isCustom ? OTHER_APP : field.value;

  const changeSourceApp = sourceApp => {
    onChange(sourceApp, field.value);
    field.onChange(sourceApp);
  };

  const selectOption = option => {
    setIsCustom(option === OTHER_APP);
    changeSourceApp(option === OTHER_APP ? '' : option);
  };

  return (
    <Column gap="xs">
      <SplitRow>
        <AppText variant="strong">
          Where from? <AppText color="mutedText">Optional</AppText>
        </AppText>
        <TextLink
          label="No app"
          isDisabled={selectedOption === ''}
          onPress={() => selectOption('')}
        />
      </SplitRow>
      <ChoiceGroup
        label="Where from?"
        options={OPTIONS}
        value={selectedOption}
        onChange={selectOption}
      />
      {isCustom && (
        <TextField
          label="App or place"
          value={field.value}
          onChangeText={changeSourceApp}
          length={countLabelLength(field.value)}
          lengthLimit={MAX_LABEL_LENGTH}
          errorMessage={fieldState.error?.message}
        />
      )}
    </Column>
  );
};
