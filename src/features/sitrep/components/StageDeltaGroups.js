import { Fragment } from 'react';
import { Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { computeRate } from '../../../domain/funnel/attempts';
import {
  computePointChange,
  groupStageDeltas,
  listCelebratedDeltas,
} from '../../../domain/sitreps/stageDeltas';
import {
  formatCount,
  formatOutcomes,
  formatPercent,
} from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';

const formatPointChange = delta => {
  const pointChange = computePointChange(delta);
  const sign = pointChange > 0 ? '+' : '−';
  return sign + formatCount(Math.round(Math.abs(pointChange)), 'point');
};

const describeDelta = ({ previous, current }) =>
  previous.eligible === 0
    ? `No outcome, then ${formatOutcomes(current)}`
    : `${formatOutcomes(previous)}, then ${formatOutcomes(current)}`;

const GROUPS = [
  { key: 'changed', title: 'What moved', getTagLabel: formatPointChange },
  {
    key: 'unchanged',
    title: 'What did not move',
    getTagLabel: delta => `Still ${formatPercent(computeRate(delta.current))}`,
  },
  { key: 'incomparable', title: 'Too little to compare' },
];

const getTagTone = (sitrep, delta) => {
  if (delta.stage === sitrep.leak?.stage && computePointChange(delta) <= 0) {
    return 'solid';
  }
  return listCelebratedDeltas(sitrep).includes(delta) ? 'success' : 'neutral';
};

export const StageDeltaGroups = ({ sitrep }) => {
  const deltasByGroup = groupStageDeltas(sitrep.stageDeltas);
  return GROUPS.filter(({ key }) => deltasByGroup[key].length > 0).map(
    ({ key, title, getTagLabel }) => (
      <Fragment key={key}>
        <Heading>{title}</Heading>
        <Card>
          {deltasByGroup[key].map(delta => (
            <ListRow
              key={delta.stage}
              title={STAGE_LABELS[delta.stage]}
              caption={describeDelta(delta)}
              trailing={
                getTagLabel && (
                  <Tag
                    label={getTagLabel(delta)}
                    tone={getTagTone(sitrep, delta)}
                  />
                )
              }
            />
          ))}
        </Card>
      </Fragment>
    ),
  );
};
