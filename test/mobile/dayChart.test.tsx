import { TOTAL_BANDS, TOTAL_TICKS } from '@sunpatch/rules/trends/lines';
import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { DayChart } from '@/components/common/DayChart';

import { renderPart } from '../support/renderPart';

function renderChart() {
  renderPart(
    <DayChart
      description="Daily total"
      range={{ from: '2026-01-01', to: '2026-01-07' }}
      points={[
        { day: '2026-01-01', value: 56 },
        { day: '2026-01-02', value: 49 },
        { day: '2026-01-06', value: 42 },
        { day: '2026-01-07', value: 35 },
      ]}
      ticks={TOTAL_TICKS}
      bands={TOTAL_BANDS}
      marks={[{ day: '2026-01-03', letter: 'A', leads: true }]}
    />,
  );
  fireEvent(screen.getByLabelText('Daily total'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
}

afterEach(() => jest.restoreAllMocks());

test.each(['error', 'warn'])('DayChart does not call console.%s in development mode', (level) => {
  const consoleSpy = jest.spyOn(console, level);
  renderChart();
  expect(consoleSpy).not.toHaveBeenCalled();
});

test('DayChart passes react-native-svg one subpath per run of consecutive days', () => {
  renderChart();
  const pathCommands = screen.UNSAFE_getByType(Path).props.d.match(/[A-Z]/g);
  expect(pathCommands).toEqual(['M', 'L', 'M', 'L']);
});
