import { render, screen } from '@testing-library/react-native';
import { SegmentedControl } from './SegmentedControl';

it('reads the selected segment as a checked radio button', () => {
  const options = [
    { value: 'unassigned', label: 'Unassigned' },
    { value: 'team', label: 'Whole team' },
  ];

  render(<SegmentedControl options={options} value="team" />);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    'Whole team',
  );
});
