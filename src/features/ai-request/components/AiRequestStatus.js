import { Caption } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Row } from '../../../components/Layout';
import { TextLink } from '../../../components/TextLink';
import { REQUEST_TIMEOUT_MS } from '../../../services/api/createApiClient';

/** The error or the progress of an AI request `slice`. `tooLargeHint` says what to shorten. */
export const AiRequestStatus = ({
  slice: { isPending, error, resetRequest },
  tooLargeHint,
}) => (
  <>
    <ErrorNotice
      error={error}
      body={error?.code === 'request_too_large' ? tooLargeHint : null}
    />
    {isPending && (
      <Row>
        <Caption isFlexible>
          This takes up to {REQUEST_TIMEOUT_MS / 1000} seconds.
        </Caption>
        <TextLink label="Cancel" onPress={resetRequest} />
      </Row>
    )}
  </>
);
