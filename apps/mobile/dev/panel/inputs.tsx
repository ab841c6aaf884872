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

export function Row({
  label,
  children,
}: Readonly<{ label: string; children: ReactNode }>): ReactNode {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div>{children}</div>
    </div>
  );
}

type ActionsProps = Readonly<{
  label: string;
  actions: Record<string, () => unknown>;
  isDisabled?: boolean;
}>;

/** One button per entry of `actions`, disabled while one runs. A failure is shown beside them. */
export function Actions({ label, actions, isDisabled = false }: ActionsProps): ReactNode {
  const [errorMessage, setErrorMessage] = useState('');
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => unknown): Promise<void> {
    setErrorMessage('');
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      setErrorMessage(String(error));
    }
    setIsRunning(false);
  }

  return (
    <Row label={label}>
      {Object.entries(actions).map(([name, action]) => (
        <button key={name} disabled={isDisabled || isRunning} onClick={() => runAction(action)}>
          {name}
        </button>
      ))}
      {errorMessage && <span role="alert">{errorMessage}</span>}
    </Row>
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
    <Row label={label}>
      <div className="choice">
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
    </Row>
  );
}
