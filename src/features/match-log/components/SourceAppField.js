import { useState } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Column } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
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

/** A tap on the selected chip clears the choice. */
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

  const toggleOption = option => {
    const nextOption = option === selectedOption ? '' : option;
    setIsCustom(nextOption === OTHER_APP);
    changeSourceApp(nextOption === OTHER_APP ? '' : nextOption);
  };

  return (
    <Column gap="sm">
      <AppText variant="strong">
        Where from? <AppText color="mutedText">Optional</AppText>
      </AppText>
      <ChoiceGroup
        label="Where from?"
        options={OPTIONS}
        value={selectedOption}
        onChange={toggleOption}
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
