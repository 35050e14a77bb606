// The preview page: the app in a phone-sized frame, beside the simulator's controls.
import '@fontsource-variable/inter/index.css';
import './panel.css';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { SimulatedPhone } from '../standIns/createSimulatedPhone';
import { OutboxPanel } from './OutboxPanel';
import { PhonePanel } from './PhonePanel';
import { UnitPanel } from './UnitPanel';
import { useSimulator } from './useSimulator';

// A mailed link leads here, and the app is launched with it once.
const phoneUrl = `/phone.html?launchUrl=${encodeURIComponent(location.href)}`;
history.replaceState(null, '', '/');

function Preview(): ReactNode {
  const { state, ...simulator } = useSimulator();
  const [phone, setPhone] = useState<SimulatedPhone>();
  return (
    <>
      <iframe
        title="Phone"
        src={phoneUrl}
        onLoad={event =>
          setPhone(event.currentTarget.contentWindow?.simulatedPhone)
        }
      />
      <aside aria-label="Simulator">
        {!simulator.isReachable && (
          <section role="alert">
            The server is not answering. Start it with <code>npm run dev</code>.
          </section>
        )}
        {phone && <PhonePanel phone={phone} />}
        {state && <UnitPanel state={state} {...simulator} />}
        {state && <OutboxPanel messages={state.messages} />}
      </aside>
    </>
  );
}

createRoot(document.querySelector('main') ?? document.body).render(<Preview />);
