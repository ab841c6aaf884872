import { useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

export function Section({
  title,
  children,
}: Readonly<{ title: string; children: ReactNode }>): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

type ActionsProps = Readonly<{ label: string; actions: Record<string, () => unknown> }>;

/** One button per entry of `actions`. A failure is shown beside them. */
export function Actions({ label, actions }: ActionsProps): ReactNode {
  const [errorMessage, setErrorMessage] = useState('');

  async function runAction(action: () => unknown): Promise<void> {
    setErrorMessage('');
    try {
      await action();
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      {Object.entries(actions).map(([name, action]) => (
        <button key={name} onClick={() => runAction(action)}>
          {name}
        </button>
      ))}
      {errorMessage && <span role="alert">{errorMessage}</span>}
    </div>
  );
}

type ChoiceProps<State, Field extends keyof State> = Readonly<{
  label: string;
  store: StoreApi<State>;
  field: Field;
  options: Record<string, State[Field]>;
}>;

/** Sets `field` of a fake's `store` to one of `options`. */
export function Choice<State, Field extends keyof State>({
  label,
  store,
  field,
  options,
}: ChoiceProps<State, Field>): ReactNode {
  const currentValue = useStore(store, (state) => state[field]);
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      {Object.entries(options).map(([name, value]) => (
        <button
          key={name}
          aria-pressed={JSON.stringify(value) === JSON.stringify(currentValue)}
          onClick={() => store.setState((state) => ({ ...state, [field]: value }))}
        >
          {name}
        </button>
      ))}
    </div>
  );
}
