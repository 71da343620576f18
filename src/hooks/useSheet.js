import { useMemo, useRef } from 'react';

/** Returns the controller that a `Sheet` takes as its `sheet` prop. */
export const useSheet = () => {
  const ref = useRef(null);
  return useMemo(
    () => ({
      ref,
      open: () => ref.current?.show(),
      close: () => {
        if (ref.current?.isOpen()) {
          ref.current.hide();
        }
      },
    }),
    [],
  );
};
