import { memo } from 'react';
import { Column } from '../../../components/Layout';
import { SPACE } from '../../../constants/theme';
import { AnswerCard } from './AnswerCard';
import { HelpCard } from './HelpCard';
import { LogAction } from './LogAction';
import { QuestionBubble } from './QuestionBubble';

/** Only the latest answer offers to log, and it is scrolled into view from its question down. */
export const ExchangeList = memo(({ exchanges, match, scrollViewRef }) => {
  const scrollToExchange = ({ nativeEvent: { layout } }) =>
    scrollViewRef.current?.scrollTo({ y: layout.y - SPACE.sm });

  return exchanges.map((exchange, index) => {
    const isLatest = index === exchanges.length - 1;
    return (
      <Column
        key={index}
        gap="md"
        onLayout={isLatest ? scrollToExchange : undefined}
      >
        <QuestionBubble question={exchange.question} />
        {exchange.moveType === 'get_help' ? (
          <HelpCard />
        ) : (
          <AnswerCard exchange={exchange}>
            {isLatest && match && (
              <LogAction exchange={exchange} match={match} />
            )}
          </AnswerCard>
        )}
      </Column>
    );
  });
});
