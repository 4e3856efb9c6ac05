import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ScoreSlider } from '@/features/assessments/components/ScoreSlider';

import { renderPart } from '../support/renderPart';

function Appetite() {
  const [score, setScore] = useState(7);
  return <ScoreSlider label="Appetite" score={score} onChange={setScore} />;
}

test('a screen reader that raises appetite from 7 hears “8 out of 10”', () => {
  renderPart(<Appetite />);
  const slider = screen.getByRole('slider', { name: 'Appetite' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ now: 8, text: '8 out of 10' });
});
