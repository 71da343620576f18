import { useState } from 'react';
import { BillingControls } from './BillingControls';
import { ClockControls } from './ClockControls';
import { DataControls } from './DataControls';
import { ModelControls } from './ModelControls';
import { PhoneControls } from './PhoneControls';

/** Drives the fakes from outside the app. It contacts the API only while it is open. */
export const DevPanel = ({ services, fakeState, devServer }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details onToggle={event => setIsOpen(event.currentTarget.open)}>
      <summary>Dev panel</summary>
      {isOpen && (
        <section>
          <DataControls services={services} />
          <ClockControls services={services} fakeState={fakeState} />
          <PhoneControls services={services} fakeState={fakeState} />
          <BillingControls billing={services.billing} fakeState={fakeState} />
          <ModelControls devServer={devServer} />
        </section>
      )}
    </details>
  );
};
