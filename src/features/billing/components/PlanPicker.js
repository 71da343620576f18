import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CheckIcon } from '../../../components/CheckIcon';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../text/formatNumbers';
import { PLAN_TEXT, formatPrice } from '../../../text/billingText';

export const PlanPicker = ({ offers, selectedPlan, onSelect }) => (
  <Column role="radiogroup" aria-label="Plan" gap="sm">
    {offers.map(offer => {
      const isSelected = offer.plan === selectedPlan;
      const { name, period } = PLAN_TEXT[offer.plan];
      return (
        <Card
          key={offer.plan}
          role="radio"
          aria-checked={isSelected}
          isHighlighted={isSelected}
          onPress={() => onSelect(offer.plan)}
        >
          <ListRow
            leading={<CheckIcon isChecked={isSelected} color="primaryText" />}
            title={name}
            caption={
              offer.trialDays > 0
                ? `First ${formatCount(offer.trialDays, 'day')} free`
                : `Billed each ${period}`
            }
            trailing={
              <AppText variant="heading" maxFontSizeMultiplier={1.2}>
                {formatPrice(offer)}
              </AppText>
            }
          />
        </Card>
      );
    })}
  </Column>
);
