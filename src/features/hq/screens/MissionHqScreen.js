import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Screen } from '../../../components/Screen';
import { needsEstimate } from '../../../domain/estimate/estimate';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { EstimateLink } from '../../estimate/components/EstimateLink';
import { DiagnosisCard } from '../../funnel/components/DiagnosisCard';
import { MissionSection } from '../../missions/components/MissionSection';
import { HqHeader } from '../components/HqHeader';
import { NextMoveSection } from '../components/NextMoveSection';
import { ShortcutTiles } from '../components/ShortcutTiles';
import { useHqNotice } from '../hooks/useHqNotice';

export const MissionHqScreen = () => {
  const diagnosis = useDiagnosis();
  const notice = useHqNotice(diagnosis);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  // A tap that changes one of these resizes what is above the rows, which moves them.
  const layoutKey = [
    notice?.icon,
    diagnosis.leakStage,
    diagnosis.focusStage,
    diagnosis.funnel.windowDays,
    diagnosis.dateCounts.recent,
  ].join();

  return (
    <Screen
      header={<HqHeader notice={notice} />}
      scrollViewProps={{ ref: scrollViewRef }}
    >
      <DiagnosisCard diagnosis={diagnosis} />
      <DoubleTapGuard contentKey={layoutKey}>
        <NextMoveSection dateCounts={diagnosis.dateCounts} />
      </DoubleTapGuard>
      <MissionSection focusStage={diagnosis.focusStage} />
      {needsEstimate(diagnosis) && (
        <EstimateLink title="Take the quick estimate" />
      )}
      {diagnosis.source === 'estimate' && (
        <EstimateLink title="Redo the quick estimate" />
      )}
      <ShortcutTiles />
    </Screen>
  );
};
