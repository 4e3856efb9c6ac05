import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ScoreSlider } from '@/features/assessments/components/ScoreSlider';

import { renderPart } from '../support/renderPart';

function Appetite() {
  const [score, setScore] = useState(7);
  return <ScoreSlider label="Appetite" score={score} onChange={setScore} />;
}

test('the increment action changes the accessibility value from 7 to 8', () => {
  renderPart(<Appetite />);
  const slider = screen.getByRole('adjustable', { name: 'Appetite' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ now: 8, text: '8 out of 10' });
});
