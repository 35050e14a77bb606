import type { ReactNode } from 'react';
import type { SentMessage } from '../../src/simulator/controlTypes';

export function LinkedText({ text }: { text: string }): ReactNode {
  return (
    <p>
      {text.split(/(https?:\/\/\S+)/).map((part, index) =>
        part.startsWith('http') ? (
          <a key={index} href={part}>
            {part}
          </a>
        ) : (
          part
        )
      )}
    </p>
  );
}

export function OutboxPanel({
  messages,
}: {
  messages: SentMessage[];
}): ReactNode {
  return (
    <section>
      <h2>Mail, SMS and pushes</h2>
      {messages.length === 0 && (
        <p>Nothing has been sent since the server started.</p>
      )}
      {messages.map(({ channel, to, title, text }, index) => (
        <details key={`${index} ${text}`} open={index === 0}>
          <summary>
            {channel} to {to}: {title}
          </summary>
          <LinkedText text={text} />
        </details>
      ))}
    </section>
  );
}
