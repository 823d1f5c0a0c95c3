import { Copyable, Empty, Section } from './parts';
import { clockTime, useScene } from './scene';

export function Mailbox() {
  const { mails } = useScene().state;
  return (
    <Section title="Mailbox">
      {mails.length === 0 ? (
        <Empty icon="mail_outline">Sign-in codes arrive here. Ask for one in the app.</Empty>
      ) : (
        <ul className="card list scrolling">
          {mails.map(({ to, subject, text, code, receivedAt }) => (
            <li key={to + receivedAt}>
              <div className="row">
                <h3 className="grow">{to}</h3>
                <time>{clockTime(receivedAt)}</time>
              </div>
              {code && <Copyable className="code" text={code} />}
              <details className="detail">
                <summary>{subject}</summary>
                <p className="mail-text">{text}</p>
              </details>
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
}

export function Logins() {
  return (
    <Section title="Sign in as">
      <ul className="card list">
        {useScene().state.logins.map(({ email, about }) => (
          <li key={email}>
            <Copyable text={email} />
            <p className="detail">{about}</p>
          </li>
        ))}
        <li className="detail">
          Every other member is firstname@halla.example. Each browser tab is a device of its own.
        </li>
      </ul>
    </Section>
  );
}

export function Pushes() {
  const { pushes } = useScene().state;
  return (
    <Section title="Pushes">
      {pushes.length === 0 ? (
        <Empty icon="notifications_none">When a member is rung, the push to their phone shows here.</Empty>
      ) : (
        <ul className="card list scrolling" tabIndex={0}>
          {pushes.map(({ to, title, body, sentAt }, index) => (
            <li key={index}>
              <div className="row">
                <h3 className="grow">{title}</h3>
                <time>{clockTime(sentAt)}</time>
              </div>
              <p>{body}</p>
              <p className="detail">To {to}</p>
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
}
