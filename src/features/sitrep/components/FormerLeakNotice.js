import { Notice } from '../../../components/Notice';
import { findFormerLeakStage } from '../../../domain/sitreps/stageDeltas';
import { STAGE_LABELS } from '../../../text/stageText';

/** Neutral in tone: a leak can also age out, or be overtaken by another. */
export const FormerLeakNotice = ({ sitrep, previousSitrep }) => {
  const stage = findFormerLeakStage(sitrep, previousSitrep);
  return (
    stage && (
      <Notice body={`${STAGE_LABELS[stage]} no longer shows as your leak.`} />
    )
  );
};
