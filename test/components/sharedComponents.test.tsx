import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Animated, BackHandler } from 'react-native';

import AppText from '../../src/components/AppText';
import BottomSheet from '../../src/components/BottomSheet';
import Button from '../../src/components/Button';
import ConfirmDialog from '../../src/components/ConfirmDialog';
import GroupedList from '../../src/components/GroupedList';
import IconButton from '../../src/components/IconButton';
import ListRow from '../../src/components/ListRow';
import ModalHost from '../../src/components/ModalHost';
import PinPad from '../../src/components/PinPad';
import ProgressBar from '../../src/components/ProgressBar';
import Rings from '../../src/components/Rings';
import SliderRow from '../../src/components/SliderRow';
import SwitchRow from '../../src/components/SwitchRow';
import TextField from '../../src/components/TextField';
import Toast from '../../src/components/Toast';
import { PortsContext } from '../../src/hooks/usePorts';
import { i18n } from '../../src/i18n';
import { alarmPalette } from '../../src/theme/palette';
import PaletteScope from '../../src/theme/PaletteScope';
import ThemeProvider from '../../src/theme/ThemeProvider';
import { FakeClock } from '../fakes/fakeClock';

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance="light">
        <ModalHost>{children}</ModalHost>
      </ThemeProvider>
    </I18nextProvider>
  );
}

async function renderComponent(element) {
  render(element, { wrapper: Providers });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => jest.useFakeTimers());

describe('AppText', () => {
  afterEach(() => act(() => i18n.changeLanguage('en')));

  it('gives a Hindi name the Devanagari line height in the English interface', async () => {
    await renderComponent(<AppText variant="rowTitle">माँ</AppText>);

    expect(screen.getByText('माँ')).toHaveStyle({ lineHeight: 23 });
  });

  it('enlarges an uppercase label in Hindi', async () => {
    await i18n.changeLanguage('hi');

    await renderComponent(<AppText variant="label">सुरक्षा</AppText>);

    expect(screen.getByText('सुरक्षा')).toHaveStyle({ fontSize: 12.5 });
  });

  it('keeps the Latin line height in Hindi with isLatin', async () => {
    await i18n.changeLanguage('hi');

    await renderComponent(
      <AppText variant="display" isLatin>
        90
      </AppText>,
    );

    expect(screen.getByText('90')).toHaveStyle({ lineHeight: 40 });
  });
});

describe('Button', () => {
  it.each([{ isLoading: true }, { isDisabled: true }, { isCompact: true, isDisabled: true }])(
    'ignores a press with %j',
    async (props) => {
      const onPress = jest.fn();
      await renderComponent(<Button label="Save" onPress={onPress} {...props} />);

      fireEvent.press(screen.getByRole('button', { name: 'Save' }));

      expect(onPress).not.toHaveBeenCalled();
    },
  );
});

describe('SwitchRow', () => {
  it.each([
    { name: 'without an accessory', accessory: null },
    {
      name: 'with an accessory',
      accessory: <IconButton icon="options" label="Settings" onPress={jest.fn()} />,
    },
  ])('reports the opposite value $name', async ({ accessory }) => {
    const onValueChange = jest.fn();
    await renderComponent(
      <SwitchRow title="Flash" accessory={accessory} value onValueChange={onValueChange} />,
    );

    fireEvent.press(screen.getByRole('switch', { name: 'Flash', checked: true }));

    expect(onValueChange.mock.calls).toEqual([[false]]);
  });
});

describe('SliderRow', () => {
  async function renderSlider() {
    const onChange = jest.fn();
    await renderComponent(
      <SliderRow
        label="Volume"
        value={90}
        minimum={50}
        maximum={100}
        step={5}
        formatValue={(value) => `${value}%`}
        onChange={onChange}
      />,
    );
    return { onChange, slider: screen.getByRole('slider', { name: 'Volume' }) };
  }

  it('shows the value during a drag', async () => {
    const { slider } = await renderSlider();

    fireEvent(slider, 'slidingStart', 90);
    fireEvent(slider, 'valueChange', 70);

    expect(screen.getByText('70%')).toBeOnTheScreen();
  });

  it('reports only the final value of a drag', async () => {
    const { slider, onChange } = await renderSlider();

    fireEvent(slider, 'slidingStart', 90);
    fireEvent(slider, 'valueChange', 70);
    fireEvent(slider, 'slidingComplete', 60);

    expect(onChange.mock.calls).toEqual([[60]]);
  });

  it('reports a change made without a drag', async () => {
    const { slider, onChange } = await renderSlider();

    fireEvent(slider, 'valueChange', 95);

    expect(onChange.mock.calls).toEqual([[95]]);
  });
});

describe('TextField', () => {
  it('masks a secret', async () => {
    await renderComponent(<TextField label="Password" isSecret />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  it('reveals a secret on request', async () => {
    await renderComponent(<TextField label="Password" isSecret />);

    fireEvent.press(screen.getByRole('button', { name: 'Show text' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('GroupedList', () => {
  function renderList(sections) {
    return renderComponent(
      <GroupedList
        sections={sections}
        getItemKey={(title) => title}
        renderItem={(title) => <ListRow title={title} />}
        emptyState={<AppText>No apps</AppText>}
      />,
    );
  }

  it('mounts only the first rows of a long list', async () => {
    await renderList([{ items: Array.from({ length: 5000 }, (_, index) => `App ${index}`) }]);

    expect(screen.getAllByText(/^App /).length).toBeLessThan(50);
  });

  it('shows the empty state when no section has items', async () => {
    await renderList([{ label: 'Locked', items: [] }]);

    expect(screen.getByText('No apps')).toBeOnTheScreen();
  });
});

describe('sheets and dialogs', () => {
  const dialogProps = {
    icon: 'trash',
    title: 'Delete it?',
    message: 'It cannot be restored.',
    confirmLabel: 'Delete',
    onConfirm: jest.fn(),
  };

  function ScreenWithDialog({ isVisible }) {
    return (
      <>
        <Button label="Add" onPress={jest.fn()} />
        <ConfirmDialog {...dialogProps} isVisible={isVisible} />
      </>
    );
  }

  it('cancels a dialog on Android Back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onCancel = jest.fn();
    await renderComponent(<ConfirmDialog {...dialogProps} isVisible onCancel={onCancel} />);

    const [, handleBackPress] = addListener.mock.lastCall;
    handleBackPress();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('hides the screen behind a dialog from screen readers', async () => {
    await renderComponent(<ScreenWithDialog isVisible />);

    expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
  });

  it('exposes the screen again when the dialog closes', async () => {
    await renderComponent(<ScreenWithDialog isVisible />);

    screen.rerender(<ScreenWithDialog isVisible={false} />);

    expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  });

  it('keeps the palette of a scope below the host', async () => {
    await renderComponent(
      <PaletteScope paletteName="alarm">
        <BottomSheet isVisible title="Recovery" onDismiss={jest.fn()} />
      </PaletteScope>,
    );

    expect(screen.getByRole('heading', { name: 'Recovery' })).toHaveStyle({
      color: alarmPalette.text,
    });
  });
});

describe('Toast', () => {
  it('dismisses itself after its timeout', async () => {
    const onDismiss = jest.fn();
    const scheduler = new FakeClock();
    await renderComponent(
      <PortsContext value={{ scheduler }}>
        <Toast message="Saved" onDismiss={onDismiss} />
      </PortsContext>,
    );

    await act(() => scheduler.advanceTime(5000));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('PinPad', () => {
  it('reports the pressed digits in order', async () => {
    const onDigit = jest.fn();
    await renderComponent(<PinPad digitCount={0} onDigit={onDigit} />);

    for (const digit of '4820') {
      fireEvent.press(screen.getByRole('button', { name: digit }));
    }

    expect(onDigit.mock.calls.flat()).toEqual(['4', '8', '2', '0']);
  });
});

describe('ProgressBar', () => {
  it.each([
    [0.62, 62],
    [1.5, 100],
    [NaN, 0],
  ])('announces a progress of %d as %d percent', async (progress, expected) => {
    await renderComponent(<ProgressBar label="Scan" progress={progress} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
  });
});

describe('Rings', () => {
  function mockLoop() {
    const loop = { start: jest.fn(), stop: jest.fn() };
    jest.spyOn(Animated, 'loop').mockReturnValueOnce(loop);
    return loop;
  }

  it('stops pulsing on unmount', async () => {
    const loop = mockLoop();
    await renderComponent(<Rings size={200} isPulsing />);

    screen.unmount();

    expect(loop.stop).toHaveBeenCalledTimes(1);
  });

  it('stops pulsing when motion is reduced', async () => {
    const loop = mockLoop();
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);

    await renderComponent(<Rings size={200} isPulsing />);

    expect(loop.stop).toHaveBeenCalledTimes(1);
  });
});
