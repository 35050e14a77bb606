import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import type { SimulatedPhone } from '../standIns/createSimulatedPhone';
import type { PhoneSwitch } from '../standIns/PhoneSwitch';
import { LinkedText } from './OutboxPanel';

function SwitchButton({
  phoneSwitch,
}: {
  phoneSwitch: PhoneSwitch;
}): ReactNode {
  const [isOn, setIsOn] = useState(phoneSwitch.isOn);
  useEffect(() => phoneSwitch.subscribe(setIsOn), [phoneSwitch]);
  return (
    <button aria-pressed={isOn} onClick={() => phoneSwitch.setIsOn(!isOn)}>
      {phoneSwitch.label}
    </button>
  );
}

/** Typing stands for partial results, and Say for the final one. */
function SpeechForm({ phone }: { phone: SimulatedPhone }): ReactNode {
  const [transcript, setTranscript] = useState('');
  const [isMicrophoneClosed, setIsMicrophoneClosed] = useState(false);
  const { speechRecognizer } = phone;
  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        setIsMicrophoneClosed(!speechRecognizer.isListening);
        speechRecognizer.emitFinalResult(transcript);
      }}
    >
      <button>Say</button>
      <input
        aria-label="Spoken phrase"
        placeholder="Unlock my car"
        value={transcript}
        onChange={({ target }) => {
          setTranscript(target.value);
          speechRecognizer.emitPartialResult(target.value);
        }}
      />
      {isMicrophoneClosed && (
        <span role="alert">Tap the microphone on the Car tab first.</span>
      )}
    </form>
  );
}

export function PhonePanel({ phone }: { phone: SimulatedPhone }): ReactNode {
  const [outgoingItem, setOutgoingItem] = useState<string | null>(null);
  useEffect(() => {
    phone.links.onOutgoingItem = setOutgoingItem;
  }, [phone]);

  return (
    <section>
      <h2>Phone</h2>
      <div className="controls">
        {Object.values(phone.switches).map(phoneSwitch => (
          <SwitchButton key={phoneSwitch.label} phoneSwitch={phoneSwitch} />
        ))}
      </div>
      <h3>Voice</h3>
      <SpeechForm phone={phone} />
      {outgoingItem && (
        <LinkedText text={`Handed to another app: ${outgoingItem}`} />
      )}
    </section>
  );
}
