import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { renderScreen } from '@/__tests__/render';
import { Button, LinkRow, Sheet } from '@/components/ui';
import { changeSettings } from '@/stores/settings';
import { COLORS } from '..';
import { setWindow } from './window';

// A browser reads Tailwind's classes as CSS. A phone gets them through NativeWind's compiler and
// runtime, which only this test runs.
beforeAll(() => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'],
    {
      cwd: path.join(__dirname, '../../..'),
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

const action = { hint: 'Does it', onPress: jest.fn() };

it('gives a phone’s views the tokens of the theme and size in use, inside sheets too', async () => {
  setWindow({ width: 390, height: 844, fontScale: 1 });
  await changeSettings({ theme: 'light', textScale: 1 });
  renderScreen(
    <Sheet open title="Sheet" onClose={jest.fn()}>
      <Button label="Go" {...action} />
      <LinkRow card title="Row" {...action} />
    </Sheet>,
  );
  const { light, highContrast } = COLORS;
  expect(screen.getByLabelText('Go')).toHaveStyle({
    minHeight: 48,
    borderWidth: 2,
    backgroundColor: light.buttonFill,
  });
  expect(screen.getByLabelText('Row')).toHaveStyle({
    paddingLeft: 16,
    backgroundColor: light.surface,
  });

  await act(() => changeSettings({ theme: 'highContrast', textScale: 3 }));
  expect(screen.getByLabelText('Go')).toHaveStyle({
    borderWidth: 3,
    borderColor: highContrast.buttonOutline,
  });
  expect(screen.getByLabelText('Row')).toHaveStyle({ paddingLeft: 12, borderWidth: 2 });
  expect(screen.getByText('Row')).toHaveStyle({ color: highContrast.text, fontSize: 48 });

  fireEvent(screen.getByLabelText('Go'), 'pressIn');
  expect(screen.getByLabelText('Go')).toHaveStyle({ backgroundColor: highContrast.buttonPressed });
  expect([...getWarnings()]).toEqual([]);
});
