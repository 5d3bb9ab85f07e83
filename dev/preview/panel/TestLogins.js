import logins from '../../logins.json';
import Section from './Section';

export default function TestLogins({ onSignIn }) {
  return (
    <Section title="Test logins" isOpen>
      {logins.map(({ label, email, password }) => (
        <div key={email} className="field">
          <span>
            {label}
            <small>
              {email} · {password}
            </small>
          </span>
          <button
            aria-label={`Sign in as ${label}`}
            onClick={() => onSignIn({ email, password })}>
            Sign in
          </button>
        </div>
      ))}
    </Section>
  );
}
