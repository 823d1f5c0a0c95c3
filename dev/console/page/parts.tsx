import { useId, useState, type ReactNode } from 'react';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'muted';

/** The font draws an icon in place of its name. */
export const Icon = ({ name }: { name: string }) => <span className="icon" data-name={name} aria-hidden />;

export const AppLink = (props: { className?: string; children: ReactNode }) => (
  <a href="/app/" target="_blank" rel="noreferrer" {...props} />
);

export function Section({ title, aside, children }: { title: string; aside?: ReactNode; children: ReactNode }) {
  const id = useId();
  return (
    <section aria-labelledby={id}>
      <div className="section-head">
        <h2 id={id}>{title}</h2>
        {aside}
      </div>
      {children}
    </section>
  );
}

export const Empty = ({ icon, children }: { icon: string; children: ReactNode }) => (
  <p className="card empty">
    <Icon name={icon} />
    <span>{children}</span>
  </p>
);

export const Button = ({
  tone,
  icon,
  label,
  onClick,
}: {
  tone?: Tone;
  icon: string;
  label: string;
  onClick(): unknown;
}) => (
  <button type="button" className={`button ${tone ?? ''}`} onClick={onClick}>
    <Icon name={icon} />
    {label}
  </button>
);

export const Switch = ({ label, on, onChange }: { label: string; on: boolean; onChange(on: boolean): unknown }) => (
  <button type="button" role="switch" className="switch" aria-checked={on} onClick={() => onChange(!on)}>
    {label}
  </button>
);

export function Copyable({ text, className = '' }: { text: string; className?: string }) {
  const [copied, setCopied] = useState(false);
  // A page that is opened by its network address has no clipboard, and the text can still be selected.
  const copy = () => navigator.clipboard?.writeText(text).then(() => setCopied(true));
  return (
    <button
      type="button"
      className={`copyable ${className}`}
      title="Copy"
      onClick={copy}
      onBlur={() => setCopied(false)}
    >
      {text}
      <Icon name={copied ? 'check' : 'content_copy'} />
    </button>
  );
}
