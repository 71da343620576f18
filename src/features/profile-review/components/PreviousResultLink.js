import { Sheet } from '../../../components/Sheet';
import { TextLink } from '../../../components/TextLink';
import { useSheet } from '../../../hooks/useSheet';

/** Opens `children` in a sheet, so the last result can be read while the next request is edited. */
export const PreviousResultLink = ({ children }) => {
  const sheet = useSheet();
  return (
    <>
      <TextLink
        label="See your last review"
        icon="time-outline"
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title="Your last review">
        {children}
      </Sheet>
    </>
  );
};
