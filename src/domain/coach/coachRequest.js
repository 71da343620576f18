import { hasFunnelData, listStageResults } from '../funnel/funnel';
import { countCodePoints } from '../common/text';

/** In code points, after nicknames are replaced. */
export const COACH_FIELD_LIMITS = { conversation: 4000, question: 500 };

/** Returns numbers and enums only. */
export const buildFunnelSummary = ({ source, leakStage, funnel }) => ({
  source: hasFunnelData(funnel) ? source : 'none',
  windowDays: funnel.windowDays,
  matchedCount: funnel.matchedCount,
  leakStage,
  stages: listStageResults(funnel).map(
    ({ stage, observed, eligible, benchmarkRate }) => ({
      stage,
      observed,
      eligible,
      benchmarkRate,
    }),
  ),
});

export const buildCoachRequest = (draft, { redactor, diagnosis }) => ({
  conversation: redactor.redactText(draft.conversation),
  question: redactor.redactText(draft.question),
  funnelSummary: buildFunnelSummary(diagnosis),
});

/** @returns {'blank' | 'too_long' | null} */
export const findFieldViolation = (request, field) => {
  const length = countCodePoints(request[field]);
  if (length === 0) {
    return 'blank';
  }
  return length > COACH_FIELD_LIMITS[field] ? 'too_long' : null;
};

export const findInvalidField = request =>
  Object.keys(COACH_FIELD_LIMITS).find(field =>
    findFieldViolation(request, field),
  );

/** The first paragraph of an answer is the move. */
export const splitCoachAnswer = answer => {
  const [move, ...paragraphs] = answer.trim().split(/\s*\n\s*/);
  return { move, paragraphs };
};
