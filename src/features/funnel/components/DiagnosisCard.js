import { LeakCard } from './LeakCard';
import { NoLeakCard } from './NoLeakCard';

export const DiagnosisCard = ({ diagnosis }) =>
  diagnosis.leakStage ? (
    <LeakCard diagnosis={diagnosis} />
  ) : (
    <NoLeakCard diagnosis={diagnosis} />
  );
