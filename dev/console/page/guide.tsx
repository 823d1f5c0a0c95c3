import { AppLink, Copyable, Icon, Section } from './parts';
import { useScene } from './scene';

export function Guide() {
  const { state, organisation } = useScene();
  const { rang, answered, transferStarted, transferred } = state.progress;
  const email = state.logins[0]?.email ?? '';
  if (!organisation.members.some((member) => member.email === email)) return null;

  const code = state.mails.find(({ to }) => to === email)?.code;
  const steps = [
    {
      title: 'Sign in',
      done: organisation.members.some(({ signedIn }) => signedIn),
      how: (
        <>
          <AppLink>Open the app</AppLink> beside this page. Sign in as <Copyable text={email} />{' '}
          {code ? (
            <>
              with the code <Copyable text={code} />
            </>
          ) : (
            'and the code shows here.'
          )}
        </>
      ),
    },
    { title: 'Call in', done: rang, how: 'Call the main number below, and press 1 for Sales.' },
    { title: 'Answer', done: answered, how: 'Tap Answer in the app. Maija’s handset picks up by itself.' },
    { title: 'Transfer', done: transferStarted, how: 'In the app, tap Transfer, and choose Blind and Aino Virtanen.' },
    { title: 'Be Aino', done: transferred, how: 'Pick up her handset below and press 1. Hang up, and see the Log.' },
  ];
  const current = transferred ? undefined : steps.find(({ done }) => !done);

  return (
    <Section title="A transferred call in two minutes">
      <ol className="card guide">
        {steps.map((step, index) => (
          <li key={step.title} aria-current={step === current ? 'step' : undefined}>
            <span
              role="img"
              className={`step-mark ${step.done ? 'success' : step === current ? 'primary' : 'muted'}`}
              aria-label={step.done ? 'Done' : `Step ${index + 1}`}
            >
              {step.done ? <Icon name="check" /> : index + 1}
            </span>
            <div>
              <h3>{step.title}</h3>
              <p className="detail">{step.how}</p>
            </div>
          </li>
        ))}
      </ol>
    </Section>
  );
}
