import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CheckIcon } from '../../../components/CheckIcon';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { SPACE } from '../../../constants/theme';
import { computeAnnualSavingPercent } from '../../../domain/billing/prices';
import {
  PLAN_TEXT,
  formatMonthlyCost,
  formatPrice,
} from '../../../text/billingText';
import { formatCount } from '../../../text/formatNumbers';

/** The stores require the billed price to be the most prominent figure. */
const PlanOption = ({ offer, savingPercent, isSelected, onPress }) => {
  const { name, period } = PLAN_TEXT[offer.plan];
  const isAnnual = offer.plan === 'annual';
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      gap="xs"
      isHighlighted={isSelected}
      onPress={onPress}
    >
      {isAnnual && savingPercent > 0 && (
        <View style={styles.saving}>
          <Tag label={`Save ${savingPercent}%`} tone="solid" />
        </View>
      )}
      <Row>
        <CheckIcon isChecked={isSelected} color="primaryText" />
        <Column isFlexible>
          <SplitRow>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="heading">{formatPrice(offer)}</AppText>
          </SplitRow>
          <SplitRow>
            <Caption>
              {offer.trialDays > 0
                ? `First ${formatCount(offer.trialDays, 'day')} free`
                : `Billed each ${period}`}
            </Caption>
            {isAnnual && <Caption>{formatMonthlyCost(offer)}</Caption>}
          </SplitRow>
        </Column>
      </Row>
    </Card>
  );
};

export const PlanPicker = ({ offers, selectedPlan, onSelect }) => (
  <Column role="radiogroup" aria-label="Plan" gap="sm" style={styles.options}>
    {offers.map(offer => (
      <PlanOption
        key={offer.plan}
        offer={offer}
        savingPercent={computeAnnualSavingPercent(offers)}
        isSelected={offer.plan === selectedPlan}
        onPress={() => onSelect(offer.plan)}
      />
    ))}
  </Column>
);

const styles = StyleSheet.create({
  options: { paddingTop: SPACE.sm },
  // Centres the tag on the card's top border.
  saving: { alignSelf: 'flex-end', marginTop: -SPACE.xxl },
});
