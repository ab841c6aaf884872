import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { RootView, WindowInsetsContext } from '../RootView';
import { Sheet } from '../Sheet';

type Props = Partial<Parameters<typeof Sheet>[0]>;

function TwoSheets({ first, second }: { first: Props | null; second?: Props }) {
  return (
    <RootView>
      {first && <Sheet title="First" isVisible {...first} />}
      <Sheet title="Second" isVisible={false} {...second} />
    </RootView>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  { firstState: 'stays requested', first: { isVisible: true } },
  { firstState: 'closes', first: { isVisible: false } },
  { firstState: 'is unmounted', first: null },
])('when a second sheet opens and the first $firstState', ({ first }) => {
  it('shows only the second', async () => {
    await render(<TwoSheets first={{ isVisible: true }} />);

    await screen.rerender(<TwoSheets first={first} second={{ isVisible: true }} />);

    expect(await screen.findByText('Second')).toBeOnTheScreen();
    expect(screen.queryByText('First')).toBeNull();
  });

  it('waits for the native dismissal of the first', async () => {
    await render(<TwoSheets first={{ isVisible: true }} />);

    await screen.rerender(<TwoSheets first={first} second={{ isVisible: true }} />);

    expect(screen.queryByText('Second')).toBeNull();
  });
});

it('keeps an urgent sheet in front of a newer one', async () => {
  await render(<TwoSheets first={{ isUrgent: true }} second={{ isVisible: true }} />);

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

it('clears the home bar when its screen has no bottom inset', async () => {
  const windowInsets = { top: 47, right: 0, bottom: 34, left: 0 };

  await render(
    <RootView>
      <WindowInsetsContext value={windowInsets}>
        <SafeAreaInsetsContext value={{ ...windowInsets, bottom: 0 }}>
          <Sheet title="First" isVisible />
        </SafeAreaInsetsContext>
      </WindowInsetsContext>
    </RootView>,
  );

  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: 34 });
});

it("calls onDismiss for VoiceOver's escape gesture", async () => {
  const onDismiss = jest.fn();
  await render(<TwoSheets first={{ onDismiss }} />);

  await fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

describe('a sheet that another one has replaced', () => {
  async function renderReplacedSheet(first: Props) {
    await render(<TwoSheets first={first} />);
    await screen.rerender(<TwoSheets first={first} second={{ isVisible: true }} />);
    await screen.findByText('Second');
  }

  it('returns when the other one closes', async () => {
    await renderReplacedSheet({ isVisible: true });

    await screen.rerender(<TwoSheets first={{ isVisible: true }} />);

    expect(await screen.findByText('First')).toBeOnTheScreen();
  });

  it('does not call onHidden', async () => {
    const onHidden = jest.fn();

    await renderReplacedSheet({ onHidden });

    expect(onHidden).not.toHaveBeenCalled();
  });
});
